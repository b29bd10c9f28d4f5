// Takes the place of global.css under Jest.
const { Platform } = require('react-native');
require('react-native-css-interop/dist/runtime/components'); // NativeWind skips this when NODE_ENV is "test"
require('react-native-css-interop/dist/runtime/native/styles').injectData(
  require(`../../.expo/jest/${Platform.OS}.json`),
);
