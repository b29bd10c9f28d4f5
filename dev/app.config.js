const { version } = require('../package.json');

module.exports = {
  name: 'Loupebook',
  slug: 'loupebook-preview',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'light',
  web: {
    bundler: 'metro',
    output: 'single',
    favicon: require.resolve('../assets/images/favicon.png'),
  },
};
