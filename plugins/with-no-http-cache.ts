import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/** The shared cache of iOS writes replies to disk along with their requests' Authorization headers. */
const withNoHttpCache: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    // Throws when the template no longer has the anchor, so no build goes out with the cache on.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'no-http-cache',
      comment: '//',
    }).contents;
    return mod;
  });

export default withNoHttpCache;
