const path = require('node:path');

const { getConfig } = require('expo/config');

const { name, slug, version, orientation, userInterfaceStyle, backgroundColor, icon } = getConfig(
  path.dirname(__dirname),
  { skipPlugins: true },
).exp;

module.exports = {
  ...{ name, slug, version, orientation, userInterfaceStyle, backgroundColor },
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: path.join('..', icon) },
};
