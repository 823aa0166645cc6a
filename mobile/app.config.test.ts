import { execFileSync } from 'node:child_process';
import { APP_ID, SIGN_IN_PATH } from '@kayoeru/contract/auth';
import { expect, test } from 'vitest';
import { EXPO_CLI, EXPO_ENVIRONMENT } from '../scripts/build/expo';
import japanese from './assets/locales/ja.json';

// What the config plug-ins would write into the two native projects.
const { ios, android } = JSON.parse(
  execFileSync(process.execPath, [EXPO_CLI, 'config', '--type', 'introspect', '--json'], {
    cwd: import.meta.dirname,
    encoding: 'utf8',
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: 'https://kayoeru.example',
      EXPO_PUBLIC_GOOGLE_MAPS_KEY_IOS: 'ios-key',
      EXPO_PUBLIC_GOOGLE_MAPS_KEY_ANDROID: 'android-key',
    },
  }),
)._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

test("both apps claim the server's sign-in links, under the id that it vouches for", () => {
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:kayoeru.example']);
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(APP_ID);
  expect(manifest.$.package).toBe(APP_ID);
  expect(application.activity[0]['intent-filter'].at(-1)).toMatchObject({
    $: { 'android:autoVerify': 'true' },
    data: [{ $: { 'android:host': 'kayoeru.example', 'android:path': SIGN_IN_PATH } }],
  });
});

test('each gets its own key to the map', () => {
  expect(ios.infoPlist.GMSApiKey).toBe('ios-key');
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
  });
});

test("a school's site opens without HTTPS", () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoadsInWebContent).toBe(true);
  expect(application.$['android:usesCleartextTraffic']).toBe('true');
});

test('iOS gives its reasons in Japanese too, and may run the background task', () => {
  const reasonsIn = (plist: object) => Object.keys(plist).filter((key) => key.endsWith('UsageDescription'));
  expect(reasonsIn(ios.infoPlist)).toEqual(reasonsIn(japanese.ios));
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
});

test('Android asks for nothing that the app does not use', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(new Set(asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')))).toEqual(
    new Set(['INTERNET', 'VIBRATE', 'SCHEDULE_EXACT_ALARM', 'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']),
  );
});
