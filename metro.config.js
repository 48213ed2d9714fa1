const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** Large or frequently written directories that contain no module of the app. */
const IGNORED_DIRECTORIES = ['server', 'screenshots', 'test-results'];

const {CUELINE_API_URL = '', CUELINE_SENTRY_DSN = ''} = process.env;
const defaultConfig = getDefaultConfig(__dirname);

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

/** Metro calls this once per bundle, and it is the only hook that knows whether that is a release. */
async function getTransformOptions(entryFiles, options, getDependencies) {
  const urlPattern = options.dev ? /^https?:\/\/./ : /^https:\/\/./;
  if (!urlPattern.test(CUELINE_API_URL)) {
    throw new Error(
      `CUELINE_API_URL must be the API's address, with https:// in a release build; got "${CUELINE_API_URL}"`,
    );
  }
  return defaultConfig.transformer.getTransformOptions(
    entryFiles,
    options,
    getDependencies,
  );
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines both values, so a change must invalidate the cached output.
  cacheVersion: `${CUELINE_API_URL} ${CUELINE_SENTRY_DSN}`,
  resolver: {blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern)},
  transformer: {getTransformOptions},
});
