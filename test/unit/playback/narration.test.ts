import { describe, expect, it } from 'vitest';

import { bedtime, platforms } from '../../fake-phone/bedtime';

describe.each(platforms)('narration on %s', (platform) => {
  it('plays from where it was left, under its title, at natural pitch', async () => {
    const { phone, controller, story } = bedtime(platform, { speed: 1.5 });
    controller.play(story('seed', 300, 130));
    phone.onStep = () =>
      phone.sounding.forEach(({ currentTime }) => expect(currentTime).toBeGreaterThanOrEqual(130));
    await phone.pass(10.2);
    expect(phone.card.currentTime).toBeCloseTo(145, 0);
    expect(phone.card).toMatchObject({
      source: { metadata: { title: 'The story of seed' } },
      preservesPitch: true,
      audioMixingMode: 'doNotMix',
      staysActiveInBackground: true,
      keepScreenOnWhilePlaying: false,
    });
  });

  it('stays paused when the speed changes, and uses it on the next play', async () => {
    const { phone, controller, settings, start } = bedtime(platform);
    await start(300);
    controller.pause();
    settings.setState({ speed: 0.75 });
    await phone.pass(0.2);
    expect(phone.sounding).toHaveLength(0);
    await phone.pass(2);
    expect(phone.card.timeUpdateEventInterval).toBe(0);
    phone.pressOnLockScreen('play');
    await phone.pass(1);
    expect(phone.sounding).toMatchObject([{ playbackRate: 0.75 }]);
  });

  it('saves at the start, every ten seconds, and when a call pauses it', async () => {
    const { phone, state, saves, start } = bedtime(platform);
    await start(300);
    await phone.pass(34);
    phone.takeCall();
    await phone.pass(60);
    expect(saves.map(({ positionSec }) => Math.round(positionSec))).toEqual([0, 10, 20, 30, 34]);
    expect(state().status).toBe('paused');
  });

  it('keeps playing through seeks, from the app and from the lock screen', async () => {
    const { phone, controller, state, start } = bedtime(platform);
    await start(300);
    phone.onStep = () => expect(state().status).toBe('playing');
    controller.seek(100);
    await phone.pass(1);
    phone.card.currentTime += 10;
    await phone.pass(1.2);
    expect(state().positionSec).toBeCloseTo(112, 0);
    controller.seek(-15);
    expect(state().positionSec).toBe(0);
  });

  it('notices a pause that comes in the middle of a skip', async () => {
    const { phone, state, savedSec, start } = bedtime(platform);
    await start(300);
    await phone.pass(1);
    phone.card.currentTime = 130;
    phone.pressOnLockScreen('pause');
    phone.unlock();
    await phone.pass(1);
    expect([state().status, savedSec('story')]).toEqual(['paused', 130]);
  });

  it('ends after a skip past the end, and then plays from the start', async () => {
    const { phone, controller, state, savedSec, start } = bedtime(platform);
    await start(300);
    controller.seek(315);
    await phone.pass(5);
    expect(savedSec('story')).toBe(300);
    expect(phone.sounding).toHaveLength(0);
    phone.pressOnLockScreen('play');
    await phone.pass(3);
    expect(state().positionSec).toBeCloseTo(3, 0);
  });

  it('stays quiet and saves nothing when it is paused before its download lands', async () => {
    const { phone, controller, downloads, saves, story } = bedtime(platform);
    let land;
    downloads.set('slow', () => new Promise((resolve) => (land = resolve)));
    controller.play(story('slow', 300, 40));
    controller.pause();
    land('slow');
    await phone.pass(5);
    expect(phone.sounding).toHaveLength(0);
    expect(saves).toEqual([]);
  });

  it('plays only the story asked for last when downloads land out of order', async () => {
    const { phone, controller, downloads, story } = bedtime(platform);
    let land;
    downloads.set('slow', () => new Promise((resolve) => (land = resolve)));
    controller.play(story('slow', 300));
    controller.play(story('quick', 300));
    await phone.pass(1);
    land('slow');
    await phone.pass(1);
    expect(phone.players).toMatchObject([{ source: { uri: 'quick' }, playing: true }]);
  });

  it('reports a failed download, and tries again on play', async () => {
    const { phone, controller, downloads, state, story } = bedtime(platform);
    downloads.set('far', () => Promise.reject(new Error('offline')));
    controller.play(story('far', 300));
    await phone.pass(1);
    expect(state().status).toBe('failed');
    downloads.clear();
    controller.resume();
    await phone.pass(1);
    expect(phone.heard).toEqual(['far']);
  });

  it('moves a paused story to where another phone left it, and never a playing one', async () => {
    const { phone, controller, state, saves, start } = bedtime(platform);
    await start(300);
    saves.push({ id: 'story', positionSec: 130 });
    controller.catchUp('story');
    expect(state().positionSec).toBeLessThan(1);
    controller.pause();
    saves.push({ id: 'story', positionSec: 130 });
    controller.catchUp('story');
    await phone.pass(1);
    expect(phone.card).toMatchObject({ currentTime: 130, playing: false });
  });
});

describe.each(platforms)('up next on a locked %s phone', (platform) => {
  function listen(phone) {
    const order = new Set();
    phone.onStep = () => phone.heard.forEach((uri) => order.add(uri));
    return order;
  }

  it('plays the stories in order, then the night sound, under one timer', async () => {
    const { phone, controller, story, savedSec, start } = bedtime(platform, {
      sleepMinutes: 5,
      nightSound: 'rain',
    });
    for (const id of ['maryam', 'yusuf', 'maryam']) controller.upNext.add(story(id, 60, 30));
    await start(60);
    const order = listen(phone);
    await phone.pass(170);
    expect(phone.card.source.metadata.title).toBe('The story of yusuf');
    await phone.pass(145);
    expect([...order]).toEqual(['story', 'maryam', 'yusuf', 'rain']);
    expect(phone.loudness).toBeCloseTo(0.5, 1);
    expect(['story', 'maryam', 'yusuf'].map(savedSec)).toEqual([60, 60, 60]);
    expect(phone.madeWhileLocked).toBe(0);
  });

  it('passes over a story that is not on the phone, and keeps it queued', async () => {
    const { phone, controller, upNext, downloads, story, start } = bedtime(platform, { nightSound: 'rain' });
    downloads.set('far', () => Promise.reject(new Error('offline')));
    for (const id of ['far', 'near']) controller.upNext.add(story(id, 20));
    await start(20);
    const order = listen(phone);
    await phone.pass(60);
    expect([...order]).toEqual(['story', 'near', 'rain']);
    expect(upNext.getState().stories).toMatchObject([{ id: 'far' }]);
  });

  it('follows changes that are made while a story plays', async () => {
    const { phone, controller, story, start } = bedtime(platform);
    controller.upNext.add(story('dropped', 20));
    await start(20);
    controller.upNext.add(story('added', 20));
    controller.upNext.remove('dropped');
    const order = listen(phone);
    await phone.pass(60);
    expect([...order]).toEqual(['story', 'added']);
    expect(phone.players).toHaveLength(1);
  });
});
