const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build ships its own QR decoder.
config.resolver.assetExts.push('wasm');

// Modules load when first used, so that Today does not wait for the camera or the forms.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
