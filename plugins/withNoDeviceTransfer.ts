import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Applies the rules in modules/private-storage, which exclude all of the app's data. */
const withNoDeviceTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/no_data_extraction';
    return mod;
  });

export default withNoDeviceTransfer;
