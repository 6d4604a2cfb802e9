const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

function buildDirectoryPattern(directoryName) {
  const directoryPath = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${directoryPath.replace(/\W/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: ['build', 'server'].map(buildDirectoryPattern) },
});
