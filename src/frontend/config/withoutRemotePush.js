const {withEntitlementsPlist} = require('expo/config-plugins');

/** expo-notifications asks for Apple's push service, which local alerts do not use. */
module.exports = config =>
  withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
