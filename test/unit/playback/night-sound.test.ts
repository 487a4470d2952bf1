import { describe, expect, it } from 'vitest';

import { bedtime, LAP_SEC, platforms } from '../../fake-phone/bedtime';

describe.each(platforms)('the night sound on a locked %s phone', (platform) => {
  it('starts silently under the last second, then fades in at normal speed', async () => {
    const { phone, start } = bedtime(platform, { nightSound: 'rain', nightSoundVolume: 0.6, speed: 1.5 });
    await start(30);
    await phone.pass(19.8);
    expect(phone.sounding).toHaveLength(2);
    expect(phone.heard).toEqual(['story']);
    await phone.pass(2.2);
    expect(phone.loudness).toBeCloseTo(0.3, 1);
    await phone.pass(3);
    expect(phone.sounding).toMatchObject([{ source: { uri: 'rain' }, volume: 0.6, playbackRate: 1 }]);
    expect(phone.madeWhileLocked).toBe(0);
  });

  it('ends at the last volume of a drag that is faster than the player', async () => {
    const { phone, settings, start } = bedtime(platform, { nightSound: 'rain' });
    await start(10);
    await phone.pass(15);
    for (const nightSoundVolume of [0.8, 0.5, 0.2]) settings.setState({ nightSoundVolume });
    expect(phone.loudness).toBe(0.2);
  });

  it('loops for an hour at one level with no timer, until it is stopped', async () => {
    const { phone, start } = bedtime(platform, { nightSound: 'rain' });
    await start(10);
    await phone.pass(15);
    const levels = new Set();
    phone.onStep = () => levels.add(phone.loudness.toFixed(3));
    await phone.pass(3600);
    expect([...levels]).toEqual(['1.000']);
    phone.pressOnLockScreen('pause');
    await phone.pass(5);
    expect(phone.sounding).toHaveLength(0);
  });

  it.each([
    ['the story’s last second', 9.5, 'story'],
    ['a change of lap', 9 + LAP_SEC - 3.5, 'rain'],
  ])('pauses and resumes as one when the lock screen is pressed in %s', async (_, atSec, uri) => {
    const { phone, state, start } = bedtime(platform, { nightSound: 'rain' });
    await start(10);
    await phone.pass(atSec);
    expect(phone.sounding).toHaveLength(2);
    phone.pressOnLockScreen('pause');
    await phone.pass(5);
    expect(phone.sounding).toHaveLength(0);
    expect(state().status).toBe('paused');
    phone.pressOnLockScreen('play');
    await phone.pass(0.1);
    expect(phone.heard).toEqual([uri]);
    await phone.pass(300);
    expect(phone.loudness).toBeCloseTo(1);
  });

  it('goes on when the lock screen skips a lap to its end', async () => {
    const { phone, start } = bedtime(platform, { nightSound: 'rain' });
    await start(10);
    await phone.pass(30);
    phone.card.reachEnd();
    await phone.pass(1);
    expect(phone.loudness).toBeCloseTo(1);
    await phone.pass(2 * LAP_SEC);
    expect(phone.loudness).toBeCloseTo(1);
  });

  it('plays alone, under the timer, and saves no progress', async () => {
    const { phone, controller, saves, lockOnceSounding } = bedtime(platform, {
      nightSound: 'ocean',
      sleepMinutes: 5,
    });
    controller.setTimer('storyEnd');
    controller.playNightSound();
    await lockOnceSounding();
    await phone.pass(290);
    expect(phone.heard).toEqual(['ocean']);
    await phone.pass(41);
    expect(phone.sounding).toHaveLength(0);
    expect(saves).toEqual([]);
  });

  it('changes at once with the choice, and lets go of every player for "none"', async () => {
    const { phone, settings, state, start } = bedtime(platform, { nightSound: 'rain' });
    await start(10);
    await phone.pass(20);
    phone.unlock();
    settings.setState({ nightSound: 'ocean', nightSoundVolume: 0.3 });
    await phone.pass(5);
    expect(phone.sounding).toMatchObject([{ source: { uri: 'ocean' }, volume: 0.3 }]);
    settings.setState({ nightSound: 'none' });
    expect(phone.players).toHaveLength(0);
    expect(state().status).toBe('idle');
  });

  it('does not disturb the story when its own file is broken', async () => {
    const { phone, files, state, start } = bedtime(platform, { nightSound: 'rain' });
    files.delete('rain');
    await start(20);
    await phone.pass(19);
    expect(phone.heard).toEqual(['story']);
    await phone.pass(5);
    expect(state()).toMatchObject({ status: 'paused', part: 'story', positionSec: 0 });
  });
});
