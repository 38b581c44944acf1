const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** Takes out what libraries ask of iOS and the app never uses. List it first: mods run last to first. */
module.exports = (config) => {
  // Every notification is local, but expo-notifications and expo-widgets both ask for remote push.
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  // expo-task-manager asks for this, though it is linked only on Android.
  return withInfoPlist(config, (mod) => {
    delete mod.modResults.UIBackgroundModes;
    return mod;
  });
};
