import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.layluna';
const NIGHT = '#0D1B2A';

/** The name under the icon, by the phone's language. */
const names = {
  en: 'Layluna',
  ar: 'ليلنا',
  fr: 'Layluna',
  es: 'Layluna',
  pt: 'Layluna',
  de: 'Layluna',
  hi: 'लैलुना',
  'zh-Hans': '莱露娜',
};

const config: ExpoConfig = {
  name: names.en,
  slug: 'layluna',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: NIGHT,
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(
    Object.entries(names).map(([language, name]) => [
      language,
      { ios: { CFBundleDisplayName: name }, android: { app_name: name } },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: NIGHT },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-video', { supportsBackgroundPlayback: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    // No `supportsRTL`: it makes iOS overwrite the app's direction with the phone's at every start.
    ['expo-localization', { supportedLocales: { ios: Object.keys(names) } }],
    ['expo-splash-screen', { image: './assets/images/splash.png', imageWidth: 200, backgroundColor: NIGHT }],
  ],
};

export default config;
