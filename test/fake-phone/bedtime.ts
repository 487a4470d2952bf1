import { onTestFinished, vi } from 'vitest';
import { createStore } from 'zustand';

import { PlaybackController } from '@/lib/playback/controller';

import { FakePhone } from './fake-phone';

vi.mock('expo-video', () => import('./expo-video'));

export const platforms = ['ios', 'android'];
export const LAP_SEC = 126;

/** A controller on a fake phone. JS timers are frozen: only the clock moves. */
export function bedtime(platform: string, chosen = {}, ports = {}) {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());

  const files = new Map([
    ['rain', LAP_SEC],
    ['ocean', LAP_SEC],
  ]);
  const phone = new FakePhone(
    platform,
    (uri) => files.get(uri),
    (ms) => vi.setSystemTime(Date.now() + ms),
  );
  const settings = createStore(() => ({
    speed: 1,
    sleepMinutes: 0,
    nightSound: 'none',
    nightSoundVolume: 1,
    ...chosen,
  }));
  const upNext = createStore(() => ({ stories: [] }));
  const saves: { id: string; positionSec: number }[] = [];
  const downloads = new Map<string, () => Promise<string>>();
  const savedSec = (id: string) => saves.findLast((save) => save.id === id)?.positionSec;

  const controller = new PlaybackController({
    settings,
    upNext,
    storySource: ({ id, title }) => ({ title, uri: downloads.get(id)?.() ?? Promise.resolve(id) }),
    nightSource: (sound) => ({ title: sound, uri: Promise.resolve(sound) }),
    resumeSec: ({ id, positionSec, durationSec }) => (savedSec(id) ?? positionSec) % durationSec,
    record: ({ id }, positionSec) => void saves.push({ id, positionSec }),
    ...ports,
  });

  function story(id: string, durationSec: number, positionSec = 0) {
    files.set(id, durationSec);
    return { id, title: `The story of ${id}`, durationSec, positionSec };
  }

  /** Times in a test count from here: the first sound, and the phone locked. */
  async function lockOnceSounding() {
    for (let step = 0; step < 40 && phone.sounding.length === 0; step++) await phone.pass(0.05);
    phone.locked = true;
  }

  async function start(durationSec: number) {
    controller.play(story('story', durationSec));
    await lockOnceSounding();
  }

  const state = controller.store.getState;
  return {
    phone,
    controller,
    state,
    settings,
    upNext,
    files,
    downloads,
    saves,
    savedSec,
    story,
    start,
    lockOnceSounding,
  };
}
