import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import withTilesOutOfBackup from './withTilesOutOfBackup';

async function applyTo(contents: string): Promise<string> {
  const config = withTilesOutOfBackup({ name: 'app', slug: 'app' });
  const request = { ...config, modRequest: {}, modResults: { contents } };
  return (await config.mods.ios.appDelegate(request)).modResults.contents;
}

test('flags the tile folder in Expo’s own AppDelegate, once, before React Native starts', async () => {
  const template = execFileSync(
    'tar',
    ['-xzOf', 'node_modules/expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'],
    { encoding: 'utf8' },
  );
  const changed = await applyTo(template);
  expect(changed).toMatch(/"tiles"[^]*isExcludedFromBackup = true[^]*startReactNative/);
  expect(await applyTo(changed)).toBe(changed);
});

test('stops the build where it would otherwise do nothing', async () => {
  await expect(applyTo('class AppDelegate {}')).rejects.toThrow('does not know this AppDelegate');
});
