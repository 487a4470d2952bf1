import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { reloadAppAsync } from 'expo';
import { shareAsync } from 'expo-sharing';
import fc from 'fast-check';
import { I18nManager, Share } from 'react-native';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { audioFiles } from '@/lib/device/audio-files';
import { fileNameFor } from '@/lib/device/file-name';
import { layoutDirection } from '@/lib/device/layout-direction';
import { sharing } from '@/lib/device/sharing';
import { tokenVault } from '@/lib/device/token-vault';

import { disk, Paths } from './fake-file-system';
import { entries } from './memory-storage';

vi.mock('expo-file-system', () => import('./fake-file-system'));
vi.mock('@react-native-async-storage/async-storage', () => import('./memory-storage'));
vi.mock('expo', () => ({ reloadAppAsync: vi.fn() }));
vi.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, secret) => void keychain.set(key, secret),
  };
});
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));
vi.mock('react-native', () => ({
  I18nManager: { isRTL: false, allowRTL: vi.fn(), forceRTL: vi.fn() },
  Share: { share: vi.fn() },
}));

const mp3 = Buffer.from('a whole narration');

beforeEach(() => {
  vi.resetAllMocks();
  const home = fs.mkdtempSync(path.join(tmpdir(), 'layluna-'));
  Object.assign(Paths, { document: path.join(home, 'documents'), cache: home });
  disk.isFull = false;
  return () => fs.rmSync(home, { recursive: true });
});

describe('audio files', () => {
  test('are found by name after the app’s folder has moved', async () => {
    await audioFiles.save('story.mp3', mp3);

    fs.renameSync(Paths.document, (Paths.document += '-after-update'));

    expect(fs.readFileSync(await audioFiles.uriOf('story.mp3'))).toEqual(mp3);
  });

  test('half a file never counts, and is gone after the next save', async () => {
    disk.isFull = true;
    await expect(audioFiles.save('story.mp3', mp3)).rejects.toThrow('No space');
    expect(await audioFiles.list()).toEqual([]);
    expect(await audioFiles.uriOf('story.mp3')).toBeNull();

    disk.isFull = false;
    await audioFiles.save('other.mp3', mp3);
    expect(fs.readdirSync(path.join(Paths.document, 'audio'))).toEqual(['other.mp3']);
  });

  test('removing what is not there is fine', async () => {
    await audioFiles.remove('story.mp3');
    await audioFiles.clear();
    expect(await audioFiles.list()).toEqual([]);
  });
});

describe('sharing', () => {
  test('a double tap opens one sheet, with a copy named after the story that clearing removes', async () => {
    await audioFiles.save('id.mp3', mp3);
    const audio = { name: 'id.mp3', title: 'Maryam: 1/2 a Moon?' };

    await Promise.all([sharing.shareAudio(audio), sharing.shareAudio(audio)]);

    expect(shareAsync).toHaveBeenCalledOnce();
    const [shared] = shareAsync.mock.lastCall;
    expect(path.basename(shared)).toBe('Maryam 1 2 a Moon.mp3');
    expect(fs.readFileSync(shared)).toEqual(mp3);
    await sharing.clear();
    expect(fs.existsSync(shared)).toBe(false);
  });

  test('works again after a share has failed', async () => {
    shareAsync.mockRejectedValueOnce(new Error('No activity'));
    await expect(sharing.shareJson({ title: 'Data', json: '{}' })).rejects.toThrow();
    await sharing.shareJson({ title: 'Data', json: '{}' });
    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  test('works again after iOS has left a shared text unanswered', async () => {
    Share.share.mockReturnValueOnce(new Promise(() => {}));
    void sharing.shareText({ title: 'The Seed', text: 'Maryam waited.' });

    await sharing.shareText({ title: 'The Seed', text: 'Maryam waited.' });
    await sharing.shareJson({ title: 'Data', json: '{}' });
    expect(Share.share).toHaveBeenCalledTimes(2);
    expect(shareAsync).toHaveBeenCalledOnce();
  });

  test('any title gives one plain file name that fits', () => {
    expect(fileNameFor('مريم والبذرة', 'mp3')).toBe('مريم والبذرة.mp3');
    expect(fileNameFor('../..', 'mp3')).toBe('Layluna.mp3');
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme', size: 'large' })), (title) => {
        const name = fileNameFor(title, 'mp3');
        expect(name).toMatch(/^[^\s./\\:*?"<>|%#[\]][^./\\:*?"<>|%#[\]]*\.mp3$/);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      }),
      { seed: 7 },
    );
  });
});

test('tokens that the keychain kept from a deleted app sign nobody in', async () => {
  await tokenVault.write('first family');
  expect(await tokenVault.read()).toBe('first family');

  entries.clear();
  expect(await tokenVault.read()).toBeNull();

  await tokenVault.write('second family');
  expect(await tokenVault.read()).toBe('second family');
});

test('a change of direction restarts the app once, even where the restart does not take', async () => {
  await layoutDirection.apply('ltr');
  expect(reloadAppAsync).not.toHaveBeenCalled();

  await layoutDirection.apply('rtl');
  await layoutDirection.apply('rtl');
  expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledOnce();

  I18nManager.isRTL = true;
  await layoutDirection.apply('ltr');
  expect(I18nManager.allowRTL).toHaveBeenLastCalledWith(false);
  expect(reloadAppAsync).toHaveBeenCalledTimes(2);
});
