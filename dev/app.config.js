const { version } = require('../package.json');

module.exports = {
  name: 'Loupebook',
  slug: 'loupebook-preview',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'light',
  plugins: [['expo-router', { sitemap: false }]],
  web: {
    bundler: 'metro',
    output: 'single',
    favicon: require.resolve('../assets/images/favicon.png'),
  },
};
