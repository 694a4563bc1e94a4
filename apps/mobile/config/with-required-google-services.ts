import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** Stops an Android release without Firebase: it would build, but never receive a push. */
const withRequiredGoogleServices: ConfigPlugin = (appConfig) =>
  withDangerousMod(appConfig, [
    'android',
    (config) => {
      if (process.env.NODE_ENV === 'production' && !config.android?.googleServicesFile) {
        throw new Error('GOOGLE_SERVICES_JSON must be the path of google-services.json');
      }
      return config;
    },
  ]);

export default withRequiredGoogleServices;
