import { button } from '../support/account-steps';
import { expect, test } from '../support/fixtures';
import {
  choose,
  expectSounding,
  letTimePass,
  openStory,
  play,
  scrubToEnd,
  setLocked,
  sounding,
} from './steps';

test.beforeEach(({ page }) => page.clock.install());

test('acceptance 8: locked for five and a half minutes, a 5-minute timer has faded and paused', async ({
  page,
  phone,
  parent,
  storyteller,
}) => {
  await storyteller.set({ audioSec: 400 });
  const story = await parent.addStory();
  await phone.launch(parent);
  await openStory(page, story);
  await choose(page, 'Sleep timer', '5 minutes');
  expect((await play(page)).volume).toBe(1);
  await expect(button(page, /^4:5\d Sleep timer/)).toBeVisible();

  await setLocked(page, true);
  await letTimePass(page, 305);
  await expect.poll(async () => (await sounding(page))[0]?.volume).toBeLessThan(0.85);
  await letTimePass(page, 25);
  await expectSounding(page);
  await expect(page.locator('video')).toHaveJSProperty('volume', 0);

  await setLocked(page, false);
  await expect(page.getByText('The timer has ended. Sleep well.')).toBeVisible();
  expect((await play(page)).volume).toBe(1);
});

test('"end of story" keeps the last words at full volume, and no night sound follows', async ({
  page,
  phone,
  parent,
}) => {
  const story = await parent.addStory();
  await phone.launch(parent);
  await openStory(page, story);
  await choose(page, 'Night sound', 'Rain');
  await choose(page, 'Sleep timer', 'End of story');
  await play(page);
  await scrubToEnd(page);
  await expect(button(page, 'Play')).toBeVisible();
  await expectSounding(page);
  await expect(page.locator('video[src^="blob:"]')).toHaveJSProperty('volume', 1);
  await expect
    .poll(async () => (await parent.get('/progress/latest')).body.positionSec)
    .toBe(story.durationSec);
});

test('a night sound plays alone for no credit, laps itself, and gets five more minutes', async ({
  page,
  phone,
  parent,
}) => {
  await phone.launch(parent);
  await button(page, /Night sounds/).click();
  await choose(page, 'Sleep timer', '10 minutes');
  await page.getByRole('radio', { name: 'Ocean waves' }).click();
  await expectSounding(page, { what: 'ocean', volume: 0.6 });

  await page
    .locator('video')
    .first()
    .evaluate((lap: HTMLVideoElement) => (lap.currentTime = lap.duration - 5));
  await expect(page.locator('video').last()).toHaveJSProperty('paused', false);
  await expectSounding(page, { what: 'ocean', volume: 0.6 });

  await letTimePass(page, 600);
  await button(page, 'Five more minutes').click();
  await expectSounding(page, { what: 'ocean', volume: 0.6 });
  await expect(button(page, /^4:\d\d Sleep timer/)).toBeVisible();
  expect(await parent.balance()).toBe(3);
});

test('a night sound can be tried under the story, and stops when its sheet closes', async ({
  page,
  phone,
  parent,
}) => {
  const story = await parent.addStory();
  await phone.launch(parent);
  await openStory(page, story);
  await play(page);
  await button(page, /Night sound$/).click();
  await page.getByRole('slider', { name: 'Night sound volume' }).press('ArrowLeft');
  await button(page, 'Preview: Crickets').click();
  await expectSounding(page, { what: 'story' }, { what: 'crickets', volume: 0.55 });
  await button(page, 'Close').click();
  await expect(page.locator('video')).toHaveCount(1);
});
