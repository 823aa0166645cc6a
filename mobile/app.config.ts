import type { ExpoConfig } from 'expo/config';

const BLUE = '#1D61E7';
const APP_ID = 'jp.kayoeru.app';

const config: ExpoConfig = {
  name: 'Kayoeru',
  slug: 'kayoeru',
  version: '1.0.0',
  scheme: 'kayoeru',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { ja: './assets/locales/ja.json' },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, infoPlist: { CFBundleAllowMixedLocalizations: true } },
  android: {
    package: APP_ID,
    // The device holds a session token, which must not travel in a backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BLUE,
    },
  },
  web: { name: 'かよえる Kayoeru', lang: 'ja', output: 'single', favicon: './assets/favicon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#09090B' },
      },
    ],
  ],
};

export default config;
