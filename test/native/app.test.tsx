import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { AppRegistry, Modal, Platform, Share } from 'react-native';

import { tokenVault } from '@/lib/device/token-vault';
import { queryClient } from '@/lib/offline/query-client';
import { playback, progressBook } from '@/lib/playback/playback';

import { FakePhone } from '../fake-phone/fake-phone';
import { Paths } from '../unit/client/fake-file-system';
import { answerRequests, story } from './canned-api';

const PATIENCE = { timeout: 60_000 };
const folder = mkdtempSync(path.join(tmpdir(), 'layluna-'));
let now = Date.now();
const phone = new FakePhone(
  Platform.OS,
  () => story.durationSec,
  (ms) => (now += ms),
);
let App;

beforeAll(async () => {
  Paths.document = Paths.cache = folder;
  process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1';
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  answerRequests();
  await tokenVault.write(JSON.stringify({ accessToken: 'access', refreshToken: 'refresh' }));
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  App = register.mock.calls.findLast(([name]) => name === 'main')[1]();
});
beforeEach(() => renderAsync(<App />));
afterEach(() => act(async () => playback.stop()));
afterAll(() => {
  // Each would keep Jest waiting five minutes to be collected.
  for (const mutation of queryClient.getMutationCache().getAll()) mutation.destroy();
  rmSync(folder, { recursive: true });
});

const find = (role, name) => screen.findByRole(role, { name }, PATIENCE);
const press = async (name, role = 'button') => fireEvent.press(await find(role, name));

async function sounding() {
  await waitFor(() => expect(phone.players).not.toHaveLength(0), PATIENCE);
  await act(() => phone.pass(0.2));
  return phone.sounding;
}

async function openPlayer() {
  const [play] = await screen.findAllByRole('button', { name: `Play ${story.title}` }, PATIENCE);
  fireEvent.press(play);
  await press(/^Continue listening/);
  await find('adjustable', 'Place in the story');
}

async function share(what) {
  await press('Share');
  await press(what);
  // Only iOS tells a Modal that it has left the screen.
  const sheet = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props['aria-label'] === 'Share');
  await waitFor(() => expect(sheet.props.visible).toBe(false), PATIENCE);
  if (Platform.OS === 'ios') await act(async () => sheet.props.onDismiss());
}

it('continues a story from a downloaded file, with its title on the lock screen', async () => {
  await openPlayer();
  const [player] = await sounding();
  expect(player.source).toMatchObject({
    uri: expect.stringContaining(folder),
    metadata: { title: story.title },
  });
  expect(player.currentTime).toBeCloseTo(130, 0);

  await press('Close the player');
  await find('button', `Open the player: ${story.title}`);
  await press('Stop listening');
  expect(phone.players).toHaveLength(0);
});

it('shows a pause that came from the lock screen', async () => {
  await openPlayer();
  await sounding();
  await find('button', 'Pause');
  phone.pressOnLockScreen('pause');
  await act(() => phone.pass(0.2));
  expect(await find('button', 'Play')).toBeOnTheScreen();
});

it('redraws only what shows the time while a story plays', async () => {
  await openPlayer();
  await sounding();
  await act(() => progressBook.flush());
  await waitFor(() => expect(queryClient.isFetching()).toBe(0), PATIENCE);
  const texts = () => screen.getAllByText(/./, { includeHiddenElements: true }).map(({ props }) => props);
  const before = new Set(texts());
  await act(() => phone.pass(3));

  const redrawn = texts().filter((props) => !before.has(props));
  expect(redrawn.map(({ children }) => children.replace(/\d+:\d\d/, 'm:ss')).sort()).toEqual([
    'm:ss',
    'm:ss left',
    '−m:ss',
  ]);
});

it('reads along from the right with the screen awake, and plays from a tapped paragraph', async () => {
  await openPlayer();
  await press('Read along');
  const paragraph = await screen.findByText('وانتظرت حتى كبرت.');
  expect(paragraph).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
  expect(useKeepAwake).toHaveBeenCalled();
  fireEvent.press(paragraph);
  expect((await sounding())[0].currentTime).toBeCloseTo(200, 0);
});

it('hands the audio and the text to the system’s share sheet', async () => {
  const shareText = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openPlayer();
  await share(/Share the narration/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), PATIENCE);
  expect(path.basename(shareAsync.mock.calls[0][0])).toBe(`${story.title}.mp3`);
  await share(/Share the text/);
  await waitFor(() => expect(shareText).toHaveBeenCalled(), PATIENCE);
  expect(shareText.mock.calls[0][0].message).toBe(`${story.title}\n\n${story.text}`);
});

it('plays a night sound alone', async () => {
  await press(/Night sounds/);
  await press('Campfire', 'radio');
  expect((await sounding()).map(({ source }) => source.metadata.title)).toEqual(['Campfire']);
});

it('falls silent when the app is swiped away', async () => {
  await openPlayer();
  expect(await sounding()).toHaveLength(1);
  await screen.unmountAsync();
  expect(phone.players).toHaveLength(0);
});

it('lets a screen reader move the scrubber', async () => {
  await openPlayer();
  const [player] = await sounding();
  const before = player.currentTime;
  fireEvent(await find('adjustable', 'Place in the story'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(player.currentTime).toBe(Math.floor(before) + 15);
});
