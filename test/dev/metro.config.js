const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];
// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

// The URL of expo-sqlite's worker starts with /../../node_modules, and a browser drops the dots.
// Metro serves the repository root as watch folder 1, after this directory.
const { rewriteRequestUrl } = config.server;
config.server.rewriteRequestUrl = (url) =>
  rewriteRequestUrl(url).replace(
    /(?:\/\.\.)*(\/node_modules\/[^?]+\.bundle\?)/,
    '/[metro-watchFolders]/1$1',
  );

module.exports = config;
