/** Runs the config plugins as `expo prebuild` does, without writing the native projects. */
import { execFileSync } from 'node:child_process';

let config;

beforeAll(() => {
  const env = { ...process.env, EXPO_OFFLINE: '1' };
  config = JSON.parse(execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { env }));
});

function listPurposeKeys(strings) {
  return Object.keys(strings)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

test('the plugins add only the Android permissions that the app uses', () => {
  const { permissions, blockedPermissions } = config.android;
  const names = permissions.filter((name) => !blockedPermissions.includes(name));

  expect(new Set(names.map((name) => name.replace('android.permission.', '')))).toEqual(
    new Set(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CAMERA', 'INTERNET']),
  );
});

test('iOS states a purpose only for the camera, location and photos', () => {
  expect(listPurposeKeys(config.ios.infoPlist)).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(['en', 'zh-Hans'])('every iOS purpose string has a text in %s', (locale) => {
  expect(listPurposeKeys(config.locales[locale].ios)).toEqual(listPurposeKeys(config.ios.infoPlist));
});
