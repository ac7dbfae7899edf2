import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Firebase would otherwise register with Google at the first launch, before anyone has turned push on. */
const withIdleFirebase: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const name of ['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled']) {
      addMetaDataItemToMainApplication(getMainApplicationOrThrow(mod.modResults), name, 'false');
    }
    return mod;
  });

export default withIdleFirebase;
