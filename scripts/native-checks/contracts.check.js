// Values that native code and JavaScript must agree on, and that no compiler compares.
const assert = require('node:assert/strict');
const {test} = require('node:test');
const {findCaptures, listFiles} = require('./files');

const snapshotFields = findCaptures(
  ['src/core/widgetStore/WidgetStore.ts'],
  /^ {2}(\w+): /gm,
);

test('the iOS widget decodes the fields of WidgetSnapshot', () => {
  assert.deepEqual(
    findCaptures(listFiles('ios/*/WidgetSnapshot.swift'), /let (\w+):/g),
    snapshotFields,
  );
});

test('the Android widget parses the fields of WidgetSnapshot', () => {
  assert.deepEqual(
    findCaptures(
      listFiles('android/*/WidgetSnapshotStorage.kt'),
      /json\.get\w+\("(\w+)"\)/g,
    ),
    snapshotFields,
  );
});

test('debug builds request the development entry point', () => {
  const entryPaths = findCaptures(
    listFiles('ios/*/SceneDelegate.swift', 'android/*/MainApplication.kt'),
    /(?:forBundleRoot:|jsMainModulePath =) "(.+)"/g,
  ).map(modulePath => `${modulePath}.js`);

  assert.deepEqual(entryPaths, listFiles('dev/index.js'));
});

test('Android and iOS use the bundle id com.baton.console', () => {
  const bundleIds = findCaptures(
    ['android/app/build.gradle', 'ios/Config/Base.xcconfig'],
    /(?:applicationId "|APP_BUNDLE_IDENTIFIER = )([\w.]+)/g,
  );

  assert.deepEqual(bundleIds, ['com.baton.console']);
});
