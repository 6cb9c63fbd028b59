const { expo: appConfig } = require('../app.json');

module.exports = {
  name: appConfig.name,
  slug: 'stumpage-dev',
  version: appConfig.version,
  platforms: ['ios', 'android', 'web'],
  orientation: appConfig.orientation,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  experiments: appConfig.experiments,
};
