const appConfig = require('../app.config');

module.exports = {
  name: appConfig.name,
  slug: 'stumpage-dev',
  version: appConfig.version,
  platforms: ['ios', 'android', 'web'],
  orientation: appConfig.orientation,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  experiments: appConfig.experiments,
};
