/** Runs every step of the phone builds that needs neither Xcode nor the Android SDK. */
const assert = require('node:assert');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const {dependencies} = require('../package.json');
const {PROJECT_ROOT} = require('./lib/settings');

const PLATFORMS = ['android', 'ios'];
const API_URL = 'https://api.cueline.test';
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|test|scripts|node_modules\/react-native-web)\//;
const HERMES_COMPILER_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const outputDirectory = fs.mkdtempSync(
  path.join(os.tmpdir(), 'cueline-native-'),
);

function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: {...process.env, CUELINE_API_URL: API_URL},
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

function formatFileSize(filePath) {
  return `${(fs.statSync(filePath).size / 1e6).toFixed(1)} MB`;
}

function hasPodspec(packageName) {
  return fs
    .readdirSync(path.join(PROJECT_ROOT, 'node_modules', packageName))
    .some(fileName => fileName.endsWith('.podspec'));
}

function checkAutolinking() {
  const config = JSON.parse(runCommand('react-native', ['config']));
  const nativePackages = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasPodspec(name),
  );
  for (const name of nativePackages) {
    for (const platform of PLATFORMS) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}`,
      );
    }
  }
  console.log(
    `autolinking: ${nativePackages.length} libraries on both platforms`,
  );
}

function checkCodegen(platform) {
  runCommand('react-native', [
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    outputDirectory,
  ]);
  console.log(`${platform}: codegen passed`);
}

function checkReleaseBundle(platform) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  // Release builds that use Hermes do not minify.
  runCommand('react-native', [
    ...['bundle', '--entry-file', 'index.js', '--platform', platform],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
  ]);

  const sources = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8'),
  ).sources.map(source => path.relative(PROJECT_ROOT, source));
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  assert(
    sources.includes('src/App.tsx'),
    `the ${platform} source map lacks src/App.tsx`,
  );
  assert.deepEqual(
    developmentSources,
    [],
    `the ${platform} bundle contains ${developmentSources}`,
  );
  assert(
    fs.readFileSync(bundlePath, 'utf8').includes(API_URL),
    `the ${platform} bundle lacks CUELINE_API_URL`,
  );

  // Both release builds move the debug information into a source map.
  runCommand(HERMES_COMPILER_PATH, [
    '-O',
    '-w',
    '-output-source-map',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of bytecode, no development code`,
  );
}

try {
  checkAutolinking();
  for (const platform of PLATFORMS) {
    checkCodegen(platform);
    checkReleaseBundle(platform);
  }
} finally {
  fs.rmSync(outputDirectory, {recursive: true});
}
