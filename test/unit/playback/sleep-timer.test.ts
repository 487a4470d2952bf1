import { describe, expect, it, vi } from 'vitest';

import { speeds } from '@/lib/playback/choices';

import { bedtime, platforms } from '../../fake-phone/bedtime';

describe.each(platforms)('the sleep timer on a locked %s phone', (platform) => {
  describe.each([
    { part: 'the story', storySec: 900, uri: 'story' },
    { part: 'the night sound', storySec: 100, uri: 'rain' },
  ])('in $part', ({ storySec, uri }) => {
    it.each(speeds)('gives half volume at 5:15 and silence at 5:30 at speed %d', async (speed) => {
      const { phone, state, start } = bedtime(platform, { sleepMinutes: 5, speed, nightSound: 'rain' });
      await start(storySec);
      await phone.pass(299);
      expect(phone.loudness).toBeCloseTo(1);
      await phone.pass(16);
      expect(phone.heard).toEqual([uri]);
      expect(Math.abs(phone.loudness - 0.5)).toBeLessThan(0.015);
      await phone.pass(15.4);
      expect(phone.sounding).toHaveLength(0);
      expect(state()).toMatchObject({ status: 'paused', timer: { ranOut: true } });
      expect(vi.getTimerCount()).toBe(0);
    });

    it('restores the volume when it is cancelled mid-fade', async () => {
      const { phone, settings, start } = bedtime(platform, { sleepMinutes: 5, nightSound: 'rain' });
      await start(storySec);
      await phone.pass(320);
      settings.setState({ sleepMinutes: 0 });
      expect(phone.loudness).toBeCloseTo(1);
      await phone.pass(60);
      expect(phone.loudness).toBeCloseTo(1);
    });

    it('restores the volume and starts again on lock-screen play after it ran out', async () => {
      const { phone, start } = bedtime(platform, { sleepMinutes: 5, nightSound: 'rain' });
      await start(storySec);
      await phone.pass(400);
      phone.pressOnLockScreen('play');
      await phone.pass(0.1);
      expect(phone.heard).toEqual([uri]);
      expect(phone.loudness).toBeCloseTo(1);
      await phone.pass(315);
      expect(phone.loudness).toBeCloseTo(0.5, 1);
    });
  });

  it.each([
    ['the story', 900],
    ['a night sound that is still fading in', 298],
    ['a change of lap', 190],
  ])('never gets louder once the fade has begun, over %s', async (_, storySec) => {
    const { phone, start } = bedtime(platform, { sleepMinutes: 5, nightSound: 'rain' });
    await start(storySec);
    await phone.pass(300);
    let before = phone.loudness;
    expect(before).toBeGreaterThan(0.3);
    phone.onStep = () => {
      expect(phone.loudness).toBeLessThanOrEqual(before + 1e-9);
      before = phone.loudness;
    };
    await phone.pass(60);
    expect(phone.sounding).toHaveLength(0);
  });

  describe.each([
    ['the start of the fade', 300],
    ['the end of the fade', 330],
  ])('when the story ends together with %s', (_, atSec) => {
    it.each(['story', 'timer'])('gives silence if the %s is first', async (first) => {
      const { phone, controller, story, start } = bedtime(platform, { sleepMinutes: 5, nightSound: 'rain' });
      if (atSec === 330) controller.upNext.add(story('next', 100));
      await start(atSec + 0.2);
      await phone.pass(atSec - 0.1);
      const [narrator] = phone.sounding;
      const tick = () => narrator.emit('timeUpdate', { currentTime: atSec });
      vi.setSystemTime(Date.now() + 100);
      if (first === 'timer') tick();
      narrator.reachEnd();
      if (first === 'story') tick();
      phone.onStep = () => expect(phone.sounding).toHaveLength(0);
      await phone.pass(60);
    });
  });

  it('gives silence when the story ends mid-fade, and counts the story as heard', async () => {
    const { phone, start, savedSec } = bedtime(platform, { sleepMinutes: 5, nightSound: 'rain' });
    await start(312);
    await phone.pass(312.1);
    phone.onStep = () => expect(phone.sounding).toHaveLength(0);
    await phone.pass(60);
    expect(savedSec('story')).toBe(312);
  });

  it.each(speeds)('resumes a story where the fade began, at speed %d', async (speed) => {
    const { phone, start, savedSec } = bedtime(platform, { sleepMinutes: 5, speed });
    await start(900);
    await phone.pass(325);
    expect(savedSec('story')).toBeCloseTo(300 * speed - 0.25, 0);
    await phone.pass(20);
    expect(savedSec('story')).toBeCloseTo(300 * speed - 0.25, 0);
    expect(phone.card.currentTime).toBe(savedSec('story'));
  });

  it('does not count a pause, and starts afresh on another night', async () => {
    const { phone, state, start } = bedtime(platform, { sleepMinutes: 5 });
    await start(900);
    for (const [pauseMs, remainingSec] of [
      [600_000, 200],
      [86_400_000, 300],
    ]) {
      await phone.pass(100);
      phone.pressOnLockScreen('pause');
      await phone.pass(1);
      vi.setSystemTime(Date.now() + pauseMs);
      phone.pressOnLockScreen('play');
      await phone.pass(0.5);
      expect(state().timer.remainingSec).toBe(remainingSec);
    }
  });

  it('stops on return to the foreground if its events were missed', async () => {
    const { phone, controller, start } = bedtime(platform, { sleepMinutes: 5 });
    await start(900);
    vi.setSystemTime(Date.now() + 400_000);
    controller.check();
    expect(phone.sounding).toHaveLength(0);
  });

  it('plays the last words in full with "end of story", and nothing after them', async () => {
    const { phone, controller, state, upNext, story, start } = bedtime(platform, {
      sleepMinutes: 5,
      nightSound: 'rain',
    });
    controller.upNext.add(story('next', 100));
    controller.setTimer('storyEnd');
    await start(400);
    phone.onStep = () => expect(phone.loudness).toBe(1);
    await phone.pass(399.9);
    phone.onStep = () => {};
    await phone.pass(10);
    expect(phone.sounding).toHaveLength(0);
    expect(upNext.getState().stories).toHaveLength(1);
    expect(state().timer).toMatchObject({ atStoryEnd: false, remainingSec: 300 });
  });

  it.each([
    ['while it counts', 500, 400],
    ['mid-fade', 615, 300],
    ['after it ran out', 700, 300],
    ['long after it ran out', 4500, 300],
  ])('gives five more minutes %s', async (_, afterSec, leftSec) => {
    const { phone, controller, start } = bedtime(platform, { sleepMinutes: 10 });
    await start(2000);
    await phone.pass(afterSec);
    phone.unlock();
    controller.addFiveMinutes();
    await phone.pass(leftSec - 1);
    expect(phone.loudness).toBe(1);
    await phone.pass(32);
    expect(phone.sounding).toHaveLength(0);
  });
});
