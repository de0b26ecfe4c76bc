const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const {test} = require('node:test');
const {dependencies} = require('../../package.json');

const config = JSON.parse(execFileSync('react-native', ['config']));

function isNativeLibrary(packageName) {
  const fileNames = fs.readdirSync(`node_modules/${packageName}`);
  return (
    packageName !== 'react-native' &&
    fileNames.some(fileName => fileName.endsWith('.podspec'))
  );
}

for (const platform of ['ios', 'android']) {
  test(`every native library is autolinked on ${platform}`, () => {
    const unlinkedLibraries = Object.keys(dependencies)
      .filter(isNativeLibrary)
      .filter(name => !config.dependencies[name]?.platforms[platform]);

    assert.deepEqual(unlinkedLibraries, []);
  });
}

test('Crashlytics adds no Xcode phase that requires GoogleService-Info.plist', () => {
  const {ios} =
    config.dependencies['@react-native-firebase/crashlytics'].platforms;

  assert.deepEqual(ios.scriptPhases, []);
});
