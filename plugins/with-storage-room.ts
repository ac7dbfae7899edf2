import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Android's default of 6 MB cannot hold the 40 MB cache, whose characters can take three bytes each. */
const STORAGE_MEGABYTES = 160;

const withStorageRoom: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      `${STORAGE_MEGABYTES}`,
    );
    return mod;
  });

export default withStorageRoom;
