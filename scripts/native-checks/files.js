const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const {DOMParser, onWarningStopParsing} = require('@xmldom/xmldom');
const plist = require('plist');

/** Lists the files that match Git pathspecs, without ignored build output such as ios/Pods. */
function listFiles(...pathspecs) {
  const options = ['--cached', '--others', '--exclude-standard'];
  const output = execFileSync('git', ['ls-files', ...options, ...pathspecs]);
  const filePaths = String(output).split('\n').filter(fs.existsSync);
  if (filePaths.length === 0) {
    throw new Error(`No file matches the pathspecs ${pathspecs.join(', ')}`);
  }
  return filePaths.sort();
}

function readText(filePath) {
  return fs.readFileSync(filePath, 'utf8');
}

function readXml(filePath) {
  const parser = new DOMParser({onError: onWarningStopParsing});
  return parser.parseFromString(readText(filePath), 'text/xml');
}

function readElements(filePath, tagName = '*') {
  return Array.from(readXml(filePath).getElementsByTagName(tagName));
}

function readPlist(filePath) {
  return plist.parse(readText(filePath));
}

/** Returns the sorted, distinct values of the first capture group of `pattern`. */
function findCaptures(filePaths, pattern) {
  const text = filePaths.map(readText).join('\n');
  const captures = Array.from(text.matchAll(pattern), match => match[1]);
  return [...new Set(captures)].sort();
}

function findMissing(requiredValues, availableValues) {
  return requiredValues.filter(value => !availableValues.includes(value));
}

module.exports = {
  findCaptures,
  findMissing,
  listFiles,
  readElements,
  readPlist,
  readText,
  readXml,
};
