// Builds the release bundle of each platform and compiles it to Hermes bytecode.
const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'build/bundles';
const DEV_DIRECTORY = path.resolve('dev') + path.sep;
const HERMESC_DIRECTORIES = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

function buildBundle(platform, bundlePath, sourceMapPath) {
  // Gradle and Xcode also skip minification, which Hermes does not need.
  execFileSync('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  ]);
}

function findDevModules(sourceMapPath) {
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return sources.filter(source => source.startsWith(DEV_DIRECTORY));
}

function checkPlatform(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  buildBundle(platform, bundlePath, sourceMapPath);
  const devModules = findDevModules(sourceMapPath);
  assert(
    devModules.length === 0,
    `The ${platform} release bundle contains modules from dev/: ${devModules.join(', ')}`,
  );

  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  execFileSync(HERMESC_PATH, [...flags, '-out', bytecodePath, bundlePath]);
  const sizeMegabytes = fs.statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${sizeMegabytes.toFixed(2)} MB of Hermes bytecode`);
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
checkPlatform('ios');
checkPlatform('android');
