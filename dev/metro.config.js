const { createMetroConfig } = require('../createMetroConfig');

const config = createMetroConfig(__dirname);
// expo-sqlite runs on WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
