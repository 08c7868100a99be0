const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders.push(path.resolve(__dirname, '../src'), path.resolve(__dirname, '../assets'));
// In a browser, expo-sqlite runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
