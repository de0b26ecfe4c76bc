const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {after, before, test} = require('node:test');
const {codegenConfig} = require('../../package.json');
const {findCaptures, listFiles, readText} = require('./files');

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'codegen-'));
const headerPath = `${outputDirectory}/build/generated/ios/ReactCodegen/BatonSpec/BatonSpec.h`;
// Unlike Gradle, the codegen command ignores codegenConfig.android.javaPackageName.
const javaDirectory = `${outputDirectory}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;

function listObjectiveCMethods(source) {
  return source
    .match(/^- \([^;{]+/gm)
    .map(signature => signature.replace(/\s+/g, ' ').trim())
    .filter(signature => !signature.includes('getTurboModule:'));
}

before(() => {
  execFileSync('react-native', [
    'codegen',
    '--platform=all',
    '--source=app',
    `--outputPath=${outputDirectory}`,
  ]);
});

after(() => fs.rmSync(outputDirectory, {recursive: true}));

for (const [moduleName, className] of Object.entries(
  codegenConfig.ios.modulesProvider,
)) {
  test(`${moduleName} implements its generated Objective-C protocol`, () => {
    const [protocol] = readText(headerPath).match(
      new RegExp(`@protocol Native${moduleName}Spec.*?@end`, 's'),
    );

    assert.deepEqual(
      listObjectiveCMethods(readText(`ios/Baton/Modules/${className}.mm`)),
      listObjectiveCMethods(protocol),
    );
  });

  test(`${moduleName} overrides the methods of its generated Java class`, () => {
    const specName = `Native${moduleName}Spec`;
    const kotlinPaths = listFiles('android/*.kt').filter(filePath =>
      readText(filePath).includes(`: ${specName}(`),
    );

    assert.deepEqual(
      findCaptures(kotlinPaths, /override fun (\w+)/g),
      findCaptures(
        [`${javaDirectory}/${specName}.java`],
        /abstract \w+ (\w+)\(/g,
      ),
    );
  });
}
