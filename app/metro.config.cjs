const { getDefaultConfig } = require('expo/metro-config');

// The project is the folder that Expo runs in: this one, or dev, which shares this file.
const config = getDefaultConfig(process.cwd());

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// Modules run when first used, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
