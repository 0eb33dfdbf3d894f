import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const withoutPushEntitlement: ConfigPlugin = config =>
  withEntitlementsPlist(config, modConfig => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withoutLiveActivities: ConfigPlugin = config =>
  withInfoPlist(config, modConfig => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });

/** expo-widgets declares push notifications and Live Activities whatever its options are. */
const withoutPushCapabilities: ConfigPlugin = config =>
  withoutLiveActivities(withoutPushEntitlement(config));

export default withoutPushCapabilities;
