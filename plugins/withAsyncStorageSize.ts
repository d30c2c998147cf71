import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Android's default of 6 MB would fail every write after a few thousand Filings. */
const DATABASE_SIZE_IN_MB = 256;

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_IN_MB),
    );
    return mod;
  });

export default withAsyncStorageSize;
