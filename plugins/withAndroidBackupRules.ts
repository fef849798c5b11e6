import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

// Android copies only what a rule includes. The shared preferences of expo-secure-store are left
// out because their encryption key cannot leave the phone.
const DATABASES = { domain: 'file', path: 'SQLite/' };

// Photos would exceed the 25 MB cloud quota, above which Android backs up nothing.
const ACCOUNT_FILES = { domain: 'file', path: 'accounts/' };

function buildRules(...includedPaths: Record<string, string>[]): XML.XMLObject {
  return { include: includedPaths.map((attributes) => ({ $: attributes })) };
}

const RESOURCES_BY_PATH: Record<string, XML.XMLObject> = {
  // Android 7 and 8, which do not support `requireFlags`.
  'xml/backup_rules.xml': { 'full-backup-content': buildRules(DATABASES) },
  // Android 9 to 11.
  'xml-v28/backup_rules.xml': {
    'full-backup-content': buildRules(DATABASES, {
      ...ACCOUNT_FILES,
      requireFlags: 'deviceToDeviceTransfer',
    }),
  },
  // Android 12 and later.
  'xml/data_extraction_rules.xml': {
    'data-extraction-rules': {
      'cloud-backup': buildRules(DATABASES),
      'device-transfer': buildRules(DATABASES, ACCOUNT_FILES),
    },
  },
};

const withAndroidBackupRules: ConfigPlugin = (config) => {
  const configWithResources = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = `${modConfig.modRequest.platformProjectRoot}/app/src/main/res`;
      for (const [path, xml] of Object.entries(RESOURCES_BY_PATH)) {
        await XML.writeXMLAsync({ path: `${resourceDirectory}/${path}`, xml });
      }
      return modConfig;
    },
  ]);

  return withAndroidManifest(configWithResources, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};

export default withAndroidBackupRules;
