const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { blockList } = require('../metro.config').resolver;

const config = getDefaultConfig(__dirname);

// The preview runs the app's own source, which is in the parent directory.
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = blockList;
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
