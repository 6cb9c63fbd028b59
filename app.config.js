const englishTexts = require('./assets/locales/en.json');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.stumpage.field';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Stumpage',
  slug: 'stumpage',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: { en: './assets/locales/en.json', ro: './assets/locales/ro.json' },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    infoPlist: {
      ...englishTexts.ios,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // The default uploads the database to the user's Google account.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/monochrome-icon.png',
      backgroundColor: '#14472F',
    },
  },
  plugins: [
    // Leaving out ML Kit also needs expo.autolinking.android.buildFromSource in package.json.
    ['expo-camera', { recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-localization', { supportedLocales: ['en', 'ro'] }],
    [
      'expo-location',
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 150,
        backgroundColor: '#F9F7F1',
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: '#151A17' },
      },
    ],
  ],
};
