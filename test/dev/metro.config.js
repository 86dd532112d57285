const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.resolve(__dirname, '../..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

// In the dev server, a worker or a dynamic import has a URL only when its file is below the server
// root. An export would resolve the entry against that root, and bundle the phone's index.ts.
if (process.env.NODE_ENV !== 'production') {
  config.server.unstable_serverRoot = repositoryRoot;
  const { rewriteRequestUrl } = config.server;
  config.server.rewriteRequestUrl = (url) =>
    rewriteRequestUrl(url).replace(
      /(?:\/test\/dev)?\/index\.ts\.bundle/,
      '/test/dev/index.ts.bundle',
    );
}

module.exports = config;
