import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const RESOURCE = 'network_security_config';
const NETWORK_SECURITY = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

const withPlainHttpOnIos: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    // NSAllowsLocalNetworking misses names such as git.home.example, and iOS ignores this key beside it.
    mod.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: true };
    return mod;
  });

const withSecurityFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(
        await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot),
        'xml',
      );
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${RESOURCE}.xml`), NETWORK_SECURITY);
      return mod;
    },
  ]);

const withSecurityFileInManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE}`;
    return mod;
  });

/** Allows plain HTTP and certificate authorities that the user installed. Certificates are still verified. */
const withPrivateNetworks: ConfigPlugin = (config) =>
  withPlugins(config, [withPlainHttpOnIos, withSecurityFile, withSecurityFileInManifest]);

export default withPrivateNetworks;
