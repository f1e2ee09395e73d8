import { execFileSync } from 'node:child_process';
import { beforeAll, expect, it } from 'vitest';

let generated;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  generated = JSON.parse(output)._internal.modResults;
});

it('the Android manifest declares what a recording with the screen locked needs', () => {
  const declared = generated.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(declared).toEqual(
    expect.arrayContaining([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_BACKGROUND_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'RECEIVE_BOOT_COMPLETED',
    ]),
  );
});

it('Info.plist has the background mode and says why location is used', () => {
  const { infoPlist } = generated.ios;
  expect(infoPlist.UIBackgroundModes).toContain('location');
  expect(infoPlist.NSLocationWhenInUseUsageDescription).toMatch(/records your track/);
  expect(infoPlist.NSLocationAlwaysAndWhenInUseUsageDescription).toMatch(/screen is locked/);
});

it('iOS may write the database while the phone is locked', () => {
  expect(Object.keys(generated.ios.entitlements ?? {})).not.toContain(
    'com.apple.developer.default-data-protection',
  );
});
