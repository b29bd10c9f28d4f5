const phoneConfig = require('../babel.config');

module.exports = (api) => ({
  ...phoneConfig(api),
  // A browser has no second runtime, so it needs no copy of each worklet's source.
  plugins: [
    [
      'react-native-worklets/plugin',
      { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
    ],
  ],
});
