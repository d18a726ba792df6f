const { expo } = require('@tuckleaf/mobile/app.json');

module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  web: { favicon: '../mobile/assets/splash.png' },
};
