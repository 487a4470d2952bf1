import { button } from '../support/account-steps';
import { expect, test } from '../support/fixtures';
import {
  addStoryAbout,
  choose,
  expectSounding,
  keptFiles,
  openStory,
  play,
  scrubToEnd,
  setLocked,
} from './steps';

for (const [link, trouble] of [
  ['down', 'no network'],
  ['silent', 'a server that never answers'],
] as const) {
  test(`after a restart with ${trouble} and an expired token, a played story lists, plays and reads`, async ({
    page,
    phone,
    parent,
    storyteller,
  }) => {
    await storyteller.set({ audioSec: 280 });
    const story = await parent.addStory();
    await phone.launch(parent);
    await openStory(page, story);
    await play(page);
    await expect.poll(phone.stored).toContain('paragraphStartsSec');

    phone.network.set(link);
    await page.evaluate(
      () =>
        (localStorage.tokens = JSON.stringify({
          ...JSON.parse(localStorage.tokens),
          accessToken: 'expired',
        })),
    );
    // No request may time out, so anything that waits for the server waits for ever.
    await page.addInitScript(() => Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }));
    await phone.launch();
    await openStory(page, story);
    await button(page, 'Forward 15 seconds').click({ clickCount: 3 });
    await play(page);
    await button(page, 'Pause').click();
    await button(page, 'Read along').click();
    await expect(page.getByText(story.text.split('\n\n')[0])).toBeVisible();

    phone.network.set('up');
    await phone.launch();
    await expect
      .poll(async () => (await parent.get('/progress/latest')).body.positionSec)
      .toBeGreaterThanOrEqual(45);
  });
}

test('offline, favourites and queued stories play in order, then the night sound', async ({
  page,
  phone,
  parent,
}) => {
  const favourite = await addStoryAbout(parent, 'Amina');
  const queued = [await addStoryAbout(parent, 'Yusuf'), await addStoryAbout(parent, 'Zayd')];
  await parent.patch(`/stories/${favourite.id}`, { favourite: true });
  await phone.launch(parent);
  for (const story of queued) {
    await openStory(page, story);
    await button(page, 'More about this story').click();
    await button(page, 'Add to up next').click();
    await button(page, 'Close the player').click();
  }
  await expect.poll(() => keptFiles(page)).toHaveLength(3);
  await expect.poll(async () => (await phone.stored()).match(/paragraphStartsSec/g)?.length).toBe(3);

  phone.network.set('down');
  await phone.launch();
  await openStory(page, favourite);
  await expect(button(page, `Up next: ${queued[0].title}`)).toBeVisible();
  await choose(page, 'Night sound', 'Rain');
  await choose(page, 'Speed', '1.5×');
  await play(page);
  await setLocked(page, true);
  for (const { title } of queued) {
    await scrubToEnd(page);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expectSounding(page, { what: 'story', playbackRate: 1.5 });
  }
  await scrubToEnd(page);
  await expectSounding(page, { what: 'rain', playbackRate: 1, volume: 0.6 });
});

test('the heart is saved to the account, and says so when it cannot be', async ({ page, phone, parent }) => {
  const story = await parent.addStory();
  await phone.launch(parent);
  await openStory(page, story);
  await button(page, 'Add to favourites').click();
  await expect.poll(async () => (await parent.get(`/stories/${story.id}`)).body.favourite).toBe(true);
  phone.network.set('down');
  await setLocked(page, false);
  await button(page, 'Remove from favourites').click();
  await expect(page.getByText(/connection/).last()).toBeVisible();
  await expect(button(page, 'Remove from favourites')).toBeVisible();
});

test('audio that is not on the phone gets a kind message offline, and the text can still be shared', async ({
  page,
  phone,
  parent,
}) => {
  const story = await parent.addStory();
  await page.route('**/audio', (route) => {
    phone.network.set('down');
    return route.abort();
  });
  await phone.launch(parent);
  await openStory(page, story);
  await expect(page.getByText(/It will play once you’re back online/)).toBeVisible();
  await button(page, 'Share').click();
  await expect(button(page, /Share the narration/)).toBeDisabled();
  await expect(button(page, /Share the text/)).toBeEnabled();
});

test('a story deleted on another phone leaves this one', async ({ page, phone, parent }) => {
  const story = await parent.addStory();
  await phone.launch(parent);
  await openStory(page, story);
  await play(page);
  await expect.poll(phone.stored).toContain('paragraphStartsSec');
  await parent.delete(`/stories/${story.id}`);
  await phone.launch();
  await expect.poll(() => keptFiles(page)).toEqual([]);
  await expect.poll(phone.stored).not.toContain(story.title);
});

test('a download that turns out not to be audio is fetched again on the next play', async ({
  page,
  phone,
  parent,
}) => {
  const story = await parent.addStory();
  await page.route('**/audio', (route) => route.fulfill({ body: '<h1>Hotel wifi</h1>' }), { times: 1 });
  await phone.launch(parent);
  await openStory(page, story);
  await button(page, 'Play').click();
  await expect(page.getByText(/This wouldn’t play just now/)).toBeVisible();
  await play(page);
});
