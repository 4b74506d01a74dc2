const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const repositoryRoot = path.resolve(__dirname, '../..');

/** @type {import('@react-native/metro-config').MetroConfig} */
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['node_modules', 'packages'].map(name => path.join(repositoryRoot, name)),
  // Babel inlines these settings, so a changed value must not hit the transform cache.
  cacheVersion: JSON.stringify([process.env.QUINTET_SERVER_URL, process.env.PORT]),
});
