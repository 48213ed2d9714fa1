const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** Large or frequently written directories that contain no module of the app. */
const IGNORED_DIRECTORIES = ['server', 'screenshots', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern)},
});
