const { name, version } = require('../../app.json').expo;

module.exports = {
  name,
  version,
  slug: 'sentby-preview',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};
