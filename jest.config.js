const [first, ...rest] = require('jest-expo/jest-preset').transformIgnorePatterns;

const ES_MODULE_PACKAGES =
  'react-redux|@reduxjs|immer|nativewind|@gorhom|@shopify/flash-list|react-native-zoom-toolkit';

const project = (displayName, platform, folders) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  testMatch: folders.map((folder) => `<rootDir>/test/${folder}/**/*.test.{ts,tsx}`),
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
  resolver: '<rootDir>/test/harness/resolver.js',
  setupFiles: ['<rootDir>/test/harness/setup.js'],
  transform: {
    // The one file that calls Metro's require.context.
    'LoupebookApp\\.tsx$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform },
        plugins: [require.resolve('./test/harness/requireContext.js')],
      },
    ],
  },
  transformIgnorePatterns: [first.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`), ...rest],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/harness/styles.js',
    '^@/(.*)$': '<rootDir>/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  projects: [
    project('logic', 'ios', ['logic', 'store', 'project']),
    project('ios', 'ios', ['screens', 'services']),
    project('android', 'android', ['screens', 'services']),
  ],
  globalSetup: '<rootDir>/test/harness/compileStyles.js',
  testTimeout: 120000,
};
