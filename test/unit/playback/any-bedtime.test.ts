import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { speeds } from '@/lib/playback/choices';
import { formatClock } from '@/lib/playback/clock-time';

import { bedtime, platforms } from '../../fake-phone/bedtime';

const storyId = fc.constantFrom('a', 'b', 'c');
const STORY_SEC = 20;

const actions = {
  play: [storyId, ({ controller, story }, id) => controller.play(story(id, STORY_SEC))],
  queue: [storyId, ({ controller, story }, id) => controller.upNext.add(story(id, STORY_SEC))],
  unqueue: [storyId, ({ controller }, id) => controller.upNext.remove(id)],
  seek: [fc.integer({ min: -5, max: 30 }), ({ controller }, sec) => controller.seek(sec)],
  tap: [
    fc.constantFrom('pause', 'resume', 'stop', 'check'),
    ({ controller }, button) => controller[button](),
  ],
  lockScreen: [fc.constantFrom('play', 'pause'), ({ phone }, button) => phone.pressOnLockScreen(button)],
  call: [fc.constant(null), ({ phone }) => phone.takeCall()],
  speed: [fc.constantFrom(...speeds), ({ settings }, speed) => settings.setState({ speed })],
  sound: [
    fc.constantFrom('none', 'rain', 'ocean'),
    ({ settings }, nightSound) => settings.setState({ nightSound }),
  ],
  timer: [fc.constantFrom(5, 'storyEnd'), ({ controller }, choice) => controller.setTimer(choice)],
  soundAlone: [
    fc.constant('rain'),
    ({ settings, controller }, nightSound) => {
      settings.setState({ nightSound });
      controller.playNightSound();
    },
  ],
};

const evening = fc.array(
  fc.oneof(
    ...Object.entries(actions).map(([name, [value]]) =>
      fc.tuple(fc.constant(name), value, fc.constantFrom(0, 0.05, 0.15, 1, 19.5, 25)),
    ),
  ),
  { maxLength: 14, size: 'max' },
);

describe.each(platforms)('whatever a parent does on %s', (platform) => {
  it('one thing is heard at a time, the screen tells the truth, and the timer brings silence', async () => {
    await fc.assert(
      fc.asyncProperty(evening, async (steps) => {
        const night = bedtime(platform, { sleepMinutes: 5, nightSound: 'rain' });
        const { phone, controller, state } = night;
        phone.onStep = () => {
          if (phone.heard.length > 1) throw new Error(`Heard together: ${phone.heard}`);
        };
        controller.play(night.story('a', STORY_SEC));
        for (const [name, value, waitSec] of steps) {
          await phone.pass(waitSec);
          actions[name][1](night, value);
        }

        await phone.pass(3);
        controller.check();
        expect(state().status === 'playing').toBe(phone.sounding.length > 0);
        await phone.pass(335);
        expect(phone.sounding).toHaveLength(0);
        controller.stop();
        await phone.pass(1);
        expect(phone.players).toHaveLength(0);
      }),
      { seed: 1447, numRuns: 100 },
    );
  });
});

it('writes any time as minutes and two digits of seconds', () => {
  fc.assert(
    fc.property(fc.double({ min: -100, max: 86_400, noNaN: true }), (seconds) => {
      const [, minutes, rest] = /^(\d+):([0-5]\d)$/.exec(formatClock(seconds));
      expect(minutes * 60 + Number(rest)).toBe(Math.max(0, Math.floor(seconds)));
    }),
    { seed: 1447 },
  );
});
