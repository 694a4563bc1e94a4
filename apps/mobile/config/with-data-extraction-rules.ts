import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'xml/data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const withRulesFile: ConfigPlugin = (appConfig) =>
  withDangerousMod(appConfig, [
    'android',
    async (config) => {
      const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: `${config.modRequest.platformProjectRoot}/app/src/main/res/${RESOURCE_NAME}.xml`,
        xml: { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } },
      });
      return config;
    },
  ]);

/** Turns off device-to-device transfer, which `allowBackup: false` leaves on from Android 12. */
const withDataExtractionRules: ConfigPlugin = (appConfig) =>
  withAndroidManifest(withRulesFile(appConfig), (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.$['android:dataExtractionRules'] = `@${RESOURCE_NAME}`;
    return config;
  });

export default withDataExtractionRules;
