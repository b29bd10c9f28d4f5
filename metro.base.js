const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { version } = require('./package.json');

/** The Metro config of an Expo root: this folder for phones, dev/ for the browser preview. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // The preview has the app's version compiled in, where Metro's cache would keep an old one.
  config.cacheVersion = version;
  config.transformer.getTransformOptions = async () => ({
    transform: {
      // A module is evaluated when it is first used, so start-up pays only for Identify.
      inlineRequires: true,
      // Expo's own import transform gives each export a getter, which adds 4% to the bytecode.
      experimentalImportSupport: false,
    },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
