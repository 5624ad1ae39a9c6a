const { availableParallelism } = require('node:os');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite reaches the browser as WebAssembly.
config.resolver.assetExts.push('wasm');

// Metro would leave one of two cores idle.
config.maxWorkers = Math.max(config.maxWorkers, Math.min(2, availableParallelism()));

// A module runs on first use, so a launch pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
