const { withEntitlementsPlist } = require("expo/config-plugins");

// The rest is in app.json. Alerts are local, but expo-notifications always asks iOS for push as well.
module.exports = ({ config }) =>
  withEntitlementsPlist(config, (modded) => {
    delete modded.modResults["aps-environment"];
    return modded;
  });
