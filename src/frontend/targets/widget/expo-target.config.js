const APP_GROUPS = 'com.apple.security.application-groups';

module.exports = config => ({
  type: 'widget',
  name: 'StarsWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  deploymentTarget: '17.0',
  entitlements: {[APP_GROUPS]: config.ios.entitlements[APP_GROUPS]},
});
