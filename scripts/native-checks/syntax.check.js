const assert = require('node:assert/strict');
const {test} = require('node:test');
const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const {parse, registerDynamicLanguage} = require('@ast-grep/napi');
const {listFiles, readText, readXml} = require('./files');

registerDynamicLanguage({kotlin, swift});

function findErrorLines(node) {
  // The parser represents a missing token as a leaf without text.
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) {
    return [node.range().start.line + 1];
  }
  return node.children().flatMap(findErrorLines);
}

function findSyntaxErrors(language, filePaths) {
  return filePaths.flatMap(filePath => {
    const root = parse(language, readText(filePath)).root();
    return findErrorLines(root).map(line => `${filePath}:${line}`);
  });
}

test('Swift sources parse', () => {
  assert.deepEqual(findSyntaxErrors('swift', listFiles('ios/*.swift')), []);
});

test('Kotlin sources parse', () => {
  assert.deepEqual(findSyntaxErrors('kotlin', listFiles('android/*.kt')), []);
});

test('manifests, resources and property lists are well-formed XML', () => {
  const filePaths = listFiles(
    'android/*.xml',
    'ios/*.plist',
    'ios/*.entitlements',
    'ios/*.xcprivacy',
    'ios/*.xcscheme',
  );

  for (const filePath of filePaths) {
    assert.doesNotThrow(() => readXml(filePath), filePath);
  }
});
