import { expect, type Page } from '@playwright/test';

import { button } from '../support/account-steps';

/** The real audio elements that are playing. A story's is a blob; a night sound's has its name. */
export const sounding = (page: Page) =>
  page.locator('video').evaluateAll((elements: HTMLVideoElement[]) =>
    elements
      .filter(({ paused, currentTime }) => !paused && currentTime > 0)
      .map(({ src, volume, playbackRate, currentTime }) => ({
        what: src.startsWith('blob:') ? 'story' : /([a-z]+)\.[^/]*mp3/.exec(src)[1],
        volume,
        playbackRate,
        currentTime,
      })),
  );

export async function expectSounding(page: Page, ...sounds: object[]) {
  await expect.poll(() => sounding(page), { intervals: [100] }).toMatchObject(sounds);
  return (await sounding(page))[0];
}

export async function openStory(page: Page, { title }: { title: string }) {
  await page.getByRole('tab', { name: 'Library' }).click();
  await button(page, new RegExp(`^\u200f?${title}`)).click();
  await expect(page.getByRole('slider', { name: 'Place in the story' })).toBeVisible();
}

export async function play(page: Page) {
  await button(page, 'Play').click();
  return expectSounding(page, { what: 'story' });
}

export async function choose(page: Page, setting: string, choice: string) {
  await button(page, new RegExp(`${setting}$`)).click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: new RegExp(`^${choice}`) })
    .click();
  if (setting === 'Night sound') await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function scrubToEnd(page: Page) {
  const scrubber = page.getByRole('slider', { name: 'Place in the story' });
  const { width, height } = await scrubber.boundingBox();
  await scrubber.click({ position: { x: width - 2, y: height / 2 } });
}

/** Moves the clock without firing a timer, as on a locked phone. */
export async function letTimePass(page: Page, seconds: number) {
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + seconds * 1000);
}

export const setLocked = (page: Page, locked: boolean) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    locked ? 'hidden' : 'visible',
  );

export async function addStoryAbout(parent, name: string) {
  return parent.addStory({ childIds: [(await parent.addChild({ name })).id] });
}

export const keptFiles = (page: Page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('keyval-store').onsuccess = ({ target }) => {
          const keys = target.result.transaction('keyval').objectStore('keyval').getAllKeys();
          keys.onsuccess = () => resolve(keys.result);
        };
      }),
  );
