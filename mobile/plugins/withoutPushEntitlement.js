const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications adds the push entitlement, which local reminders do not need. Mods run in
 * reverse order, so list this plugin before it.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
