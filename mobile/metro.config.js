const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite in the browser is a WebAssembly file.
config.resolver.assetExts.push('wasm');

// A module is evaluated at its first use rather than at launch, so Emergency waits for nothing that it does not show.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
