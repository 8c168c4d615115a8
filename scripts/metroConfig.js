const { getDefaultConfig } = require('expo/metro-config');

module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // A module runs when it is first used, so a launch pays only for the first screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // The web's QR decoder is served with the app.
  config.resolver.assetExts.push('wasm');
  // Settings are compiled in, and Metro's cache would otherwise keep those of an earlier build.
  config.cacheVersion += Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .join();
  return config;
};
