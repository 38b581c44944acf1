const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Every notification is local, but expo-notifications and expo-widgets both ask for Apple's push
 * service. List this plugin before them: mods run last to first.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
