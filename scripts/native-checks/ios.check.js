const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const {test} = require('node:test');
const {parse} = require('@bacons/xcode/json');
const {version} = require('../../package.json');
const {
  findCaptures,
  findMissing,
  listFiles,
  readPlist,
  readText,
} = require('./files');

const PROJECT_PATH = 'ios/Baton.xcodeproj/project.pbxproj';

const {objects} = parse(readText(PROJECT_PATH));
const appInfo = readPlist('ios/Baton/Info.plist');

/** A file's path is relative to its group, and a group's to its parent group. */
function resolvePath(objectId) {
  const parentId = Object.keys(objects).find(id =>
    objects[id].children?.includes(objectId),
  );
  const parentPath = parentId ? resolvePath(parentId) : 'ios';
  return path.join(parentPath, objects[objectId].path ?? '');
}

function listBuildPhaseFiles(targetName, phaseType) {
  const target = Object.values(objects).find(
    ({isa, name}) => isa === 'PBXNativeTarget' && name === targetName,
  );
  const phase = target.buildPhases
    .map(id => objects[id])
    .find(({isa}) => isa === phaseType);
  return phase.files.map(id => resolvePath(objects[id].fileRef)).sort();
}

function listStringKeys(filePath) {
  return findCaptures([filePath], /^"(\w+)" = "[^"]+";$/gm);
}

test('every object that the Xcode project references exists', () => {
  const objectIds = findCaptures([PROJECT_PATH], /\b([0-9A-F]{24})\b/g);

  assert.deepEqual(findMissing(objectIds, Object.keys(objects)), []);
});

for (const target of ['Baton', 'BatonWidget']) {
  test(`the ${target} target compiles its own and the shared sources`, () => {
    assert.deepEqual(
      listBuildPhaseFiles(target, 'PBXSourcesBuildPhase'),
      listFiles(
        `ios/${target}/*.swift`,
        `ios/${target}/*.mm`,
        'ios/Shared/*.swift',
      ),
    );
  });
}

test('the iOS app embeds the widget extension', () => {
  assert.deepEqual(listBuildPhaseFiles('Baton', 'PBXCopyFilesBuildPhase'), [
    'ios/BatonWidget.appex',
  ]);
});

test('every file that an Xcode build setting names exists', () => {
  const filePaths = findCaptures(
    [PROJECT_PATH],
    /(?:INFOPLIST_FILE|CODE_SIGN_ENTITLEMENTS|BRIDGING_HEADER) = "?([^";]+)/g,
  ).map(relativePath => `ios/${relativePath}`);

  assert.deepEqual(findMissing(filePaths, listFiles('ios')), []);
});

test('the iOS app bundles every font', () => {
  const resources = listBuildPhaseFiles('Baton', 'PBXResourcesBuildPhase');

  assert.deepEqual(findMissing(listFiles('assets/*.ttf'), resources), []);
});

test('Info.plist registers every font', () => {
  const fontNames = listFiles('assets/*.ttf').map(font => path.basename(font));

  assert.deepEqual(appInfo.UIAppFonts, [
    ...fontNames,
    'MaterialDesignIcons.ttf',
  ]);
});

test('every image in an asset catalog exists', () => {
  for (const contentsPath of listFiles('ios/*/Contents.json')) {
    const {images = []} = JSON.parse(readText(contentsPath));
    const imageNames = images.map(image => image.filename);
    const fileNames = fs.readdirSync(path.dirname(contentsPath));

    assert.deepEqual(findMissing(imageNames, fileNames), []);
  }
});

test('every color that the iOS widget names exists', () => {
  const colorSets = findCaptures(
    listFiles('ios/BatonWidget/*.swift'),
    /Color\("(\w+)"\)/g,
  ).map(name => `${name}.colorset`);
  const assetNames = fs.readdirSync('ios/BatonWidget/Assets.xcassets');

  assert.deepEqual(findMissing(colorSets, assetNames), []);
});

test('the iOS version equals the version in package.json', () => {
  assert.deepEqual(
    findCaptures(['ios/Config/Base.xcconfig'], /MARKETING_VERSION = (.+)/g),
    [version],
  );
});

for (const language of appInfo.CFBundleLocalizations) {
  test(`${language} translates every iOS permission text`, () => {
    assert.deepEqual(
      listStringKeys(`ios/Baton/${language}.lproj/InfoPlist.strings`),
      Object.keys(appInfo).filter(key => key.endsWith('UsageDescription')),
    );
  });

  test(`${language} translates every iOS widget string`, () => {
    assert.deepEqual(
      listStringKeys(`ios/BatonWidget/${language}.lproj/Localizable.strings`),
      findCaptures(listFiles('ios/BatonWidget/*.swift'), /"(widget_\w+)"/g),
    );
  });
}
