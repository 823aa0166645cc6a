import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const BLUE = '#1D61E7';
const APP_ID = 'jp.kayoeru.app';

const server = new URL(process.env.EXPO_PUBLIC_API_URL || 'http://localhost');
// Phones open a sign-in link in the app only if it comes from an HTTPS host that vouches for the app.
const linkHosts = server.protocol === 'https:' ? [server.hostname] : [];

const config: ExpoConfig = {
  name: 'Kayoeru',
  slug: 'kayoeru',
  version: '1.0.0',
  // Google's sign-in returns to a scheme that is the app's id.
  scheme: ['kayoeru', APP_ID],
  icon: './assets/icon.png',
  primaryColor: BLUE,
  // On its side a phone has no room for the map, or for a form above the keyboard. An iPad still turns.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: { ja: './assets/locales/ja.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Some schools' sites have no HTTPS.
      NSAppTransportSecurity: { NSAllowsArbitraryLoadsInWebContent: true, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // The device holds a session token, which must not travel in a backup.
    allowBackup: false,
    // Without it Android may show a booking reminder many minutes late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template asks for these.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, path: '/sign-in' },
    })),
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
    'expo-web-browser',
    'expo-background-task',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BLUE }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location suggests the nearest station. It never leaves this device.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY_IOS,
        androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY_ANDROID,
      },
    ],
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

// Android's web view opens a site that has no HTTPS only if the whole app may.
export default withAndroidManifest(config, (manifest) => {
  AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$['android:usesCleartextTraffic'] = 'true';
  return manifest;
});
