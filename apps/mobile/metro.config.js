const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const repositoryRoot = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(repositoryRoot, 'node_modules'), path.join(repositoryRoot, 'packages')],
  server: {
    // A lazy bundle's URL is relative to this directory, so it cannot reach packages/design.
    // `import()` still defers the evaluation of a module, as it does in a release build.
    rewriteRequestUrl: (url) => url.replace('lazy=true', 'lazy=false'),
  },
});
