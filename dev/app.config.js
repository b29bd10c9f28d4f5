const { version } = require('../package.json');

module.exports = {
  name: 'Loupebook',
  slug: 'loupebook-preview',
  version,
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/images/favicon.png' },
};
