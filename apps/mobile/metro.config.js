const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const repositoryRoot = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(repositoryRoot, 'node_modules'), path.join(repositoryRoot, 'packages')],
});
