const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications asks for push, which local alerts do not need and a free Apple account cannot
// sign. Mods run in reverse order, so this plugin is listed before that one.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
