const assert = require('node:assert/strict');
const path = require('node:path');
const {test} = require('node:test');
const {findCaptures, findMissing, listFiles, readElements} = require('./files');

const MAIN = 'android/app/src/main';
const REMOTE_VIEWS_CLASSES = [
  'FrameLayout',
  'ImageView',
  'LinearLayout',
  'TextView',
];

/** Returns each resource as `type/name`. */
function listDefinedResources() {
  const fileResources = listFiles(`${MAIN}/res`).map(filePath => {
    const {dir, name} = path.parse(filePath);
    const [type] = path.basename(dir).split('-');
    return `${type}/${name}`;
  });
  const valueResources = listFiles(`${MAIN}/res/values`)
    .flatMap(filePath => readElements(filePath))
    .map(element => `${element.tagName}/${element.getAttribute('name')}`);
  const ids = findCaptures(listFiles(`${MAIN}/res/layout`), /@\+(id\/\w+)/g);
  return [...fileResources, ...valueResources, ...ids];
}

function listTranslatableStrings(directory) {
  return readElements(`${MAIN}/res/${directory}/strings.xml`, 'string')
    .filter(element => element.getAttribute('translatable') !== 'false')
    .map(element => element.getAttribute('name'));
}

test('every resource that Android XML references exists', () => {
  const references = findCaptures(
    listFiles(`${MAIN}/*.xml`),
    /@(\w+\/[\w.]+)/g,
  );

  assert.deepEqual(findMissing(references, listDefinedResources()), []);
});

test('every resource that Kotlin references exists', () => {
  const references = findCaptures(
    listFiles(`${MAIN}/*.kt`),
    /(?<![\w.])R\.(\w+\.\w+)/g,
  ).map(reference => reference.replace('.', '/'));

  assert.deepEqual(findMissing(references, listDefinedResources()), []);
});

test('every class in the Android manifest has a source file', () => {
  const sourcePaths = findCaptures(
    [`${MAIN}/AndroidManifest.xml`],
    /android:name="\.([\w.]+)"/g,
  ).map(
    name => `${MAIN}/java/com/baton/console/${name.replaceAll('.', '/')}.kt`,
  );

  assert.deepEqual(findMissing(sourcePaths, listFiles(`${MAIN}/java`)), []);
});

test('widget layouts use only views that RemoteViews supports', () => {
  const viewClasses = listFiles(`${MAIN}/res/layout/widget_*`)
    .flatMap(filePath => readElements(filePath))
    .map(element => element.tagName);

  assert.deepEqual(findMissing(viewClasses, REMOTE_VIEWS_CLASSES), []);
});

for (const directory of ['values-pt', 'values-es']) {
  test(`${directory} translates every Android string`, () => {
    assert.deepEqual(
      listTranslatableStrings(directory),
      listTranslatableStrings('values'),
    );
  });
}
