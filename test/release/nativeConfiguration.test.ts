import { execFileSync } from 'node:child_process';

import { beforeAll, expect, it } from 'vitest';

import chineseLocale from '../../assets/locales/zh.json';
import { darkColors, lightColors } from '../../src/theme/colors';

let android, ios;

// The Android manifest and Info.plist as Expo's config plugins generate them for a release build.
beforeAll(() => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const configJson = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { env });
  ({ android, ios } = JSON.parse(configJson)._internal.modResults);
});

it('turns off Android backup and cleartext traffic', () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:usesCleartextTraffic': 'false',
  });
});

it('turns off cleartext traffic on iOS', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
});

it('asks Android only for the permissions that the app uses', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  // expo-image-picker needs WRITE_EXTERNAL_STORAGE to open the camera before Android 10.
  expect(permissions.sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
});

it('has iOS prompts for the camera and photos only, each also in Chinese', () => {
  const listPromptKeys = (strings) =>
    Object.keys(strings)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort();

  expect(listPromptKeys(ios.infoPlist)).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  expect(listPromptKeys(chineseLocale.ios)).toEqual(listPromptKeys(ios.infoPlist));
});

it("raises the size of Android's AsyncStorage", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
});

it.each([
  ['colors', lightColors.primary],
  ['colorsNight', darkColors.primary],
])("has the theme's primary colour as the accent in Android's %s", (resourceName, expectedColor) => {
  expect(android[resourceName].resources.color).toContainEqual({ $: { name: 'colorAccent' }, _: expectedColor });
});

it("applies the accent to Android's dialogs and text cursor", () => {
  const appTheme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');

  expect(appTheme.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorAccent' });
});

it('keeps the Android activity when the appearance changes', () => {
  const [activity] = android.manifest.manifest.application[0].activity;

  expect(activity.$['android:configChanges'].split('|')).toContain('uiMode');
});
