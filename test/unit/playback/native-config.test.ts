import { execFileSync } from 'node:child_process';

import { beforeAll, expect, it } from 'vitest';

let infoPlist, manifest;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { ios, android } = JSON.parse(output.toString())._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
}, 120_000);

it('iOS may play audio in the background, and asks the parent for nothing', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

it('Android has a media playback service, and no backup', () => {
  const [application] = manifest.application;
  expect(application.service.map(({ $ }) => $['android:foregroundServiceType'])).toEqual(['mediaPlayback']);
  expect(application.$['android:allowBackup']).toBe('false');
});

it('Android asks only for the network, haptics and background playback', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'VIBRATE',
  ]);
});
