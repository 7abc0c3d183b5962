const { withEntitlementsPlist } = require('expo/config-plugins');

// All notifications are local, and signing with `aps-environment` requires a paid Apple account.
// Mods run in reverse order, so app.json lists this plugin before expo-notifications.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
