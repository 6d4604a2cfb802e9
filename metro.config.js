const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

function buildDirectoryPattern(directoryName) {
  const directoryPath = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${directoryPath.replace(/\W/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the address, so a new one must not reuse cached modules.
  cacheVersion: process.env.AIM36_API_URL ?? 'debug',
  resolver: { blockList: ['build', 'server'].map(buildDirectoryPattern) },
});
