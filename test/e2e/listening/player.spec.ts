import { readFile } from 'node:fs/promises';

import { button } from '../support/account-steps';
import { expect, test } from '../support/fixtures';
import { choose, expectSounding, openStory, play } from './steps';

test('acceptance 9: a story paused at 2:10 continues there on another phone', async ({
  page,
  phone,
  anotherPhone,
  parent,
  storyteller,
}) => {
  await storyteller.set({ audioSec: 280 });
  const story = await parent.addStory();
  await phone.launch(parent);
  await openStory(page, story);
  await play(page);
  // The lock screen, too, acts on the player itself.
  await page.locator('video').evaluate((audio: HTMLVideoElement) => (audio.currentTime = 129));
  await expect(page.getByText(/^2:\d\d$/)).toBeVisible();
  await page.locator('video').evaluate((audio: HTMLVideoElement) => {
    audio.currentTime = 130;
    audio.pause();
  });
  await expect.poll(async () => (await parent.get('/progress/latest')).body?.positionSec).toBe(130);

  const other = await anotherPhone();
  await other.launch(parent);
  await expect(other.page.getByText(/2:10/)).toBeVisible();
  await other.page
    .getByRole('group', { name: 'Continue listening' })
    .getByRole('button', { name: /^Play/ })
    .click();
  const { currentTime } = await expectSounding(other.page, { what: 'story' });
  expect(currentTime).toBeGreaterThanOrEqual(130);
  await expect
    .poll(() =>
      other.page
        .locator('video')
        .evaluate(({ played }: HTMLVideoElement) => played.length && played.start(0)),
    )
    .toBeCloseTo(130, 0);
});

test('the Player opens paused and writes nothing, then skips, changes speed and leaves a mini-player', async ({
  page,
  phone,
  parent,
  storyteller,
}) => {
  await storyteller.set({ audioSec: 280 });
  const story = await parent.addStory();
  await phone.launch(parent);
  await openStory(page, story);
  await choose(page, 'Speed', '1.25×');
  await expectSounding(page);
  expect((await parent.get('/progress/latest')).status).toBe(204);

  await button(page, 'Forward 15 seconds').click({ clickCount: 3 });
  await button(page, 'Back 15 seconds').click();
  await expect(page.getByText('0:30', { exact: true })).toBeVisible();
  const { playbackRate, currentTime } = await play(page);
  expect(playbackRate).toBe(1.25);
  expect(currentTime).toBeGreaterThanOrEqual(30);

  await button(page, 'Close the player').click();
  await expect(button(page, `Open the player: ${story.title}`)).toBeVisible();
  await expectSounding(page, { what: 'story' });
  await button(page, 'Stop listening').click();
  await expect(page.locator('video')).toHaveCount(0);
});

test('from 95% Continue listening hides, and the story starts again', async ({ page, phone, parent }) => {
  const story = await parent.addStory();
  await parent.put(`/stories/${story.id}/progress`, { positionSec: story.durationSec - 16 });
  await phone.launch(parent);
  await expect(button(page, /^Continue listening/)).toBeVisible();
  await openStory(page, story);
  await button(page, 'Forward 15 seconds').click();
  await button(page, 'Close the player').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(button(page, /^Continue listening/)).toBeHidden();
  await phone.launch();
  await openStory(page, story);
  await expect(page.getByText('0:00', { exact: true })).toBeVisible();
});

test('sharing gives the audio named after the story, or the text', async ({ page, phone, parent }) => {
  const story = await parent.addStory();
  await phone.launch(parent);
  await openStory(page, story);
  async function share(choice: RegExp) {
    await button(page, 'Share').click();
    const [file] = await Promise.all([page.waitForEvent('download'), button(page, choice).click()]);
    return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
  }

  const audio = await share(/Share the narration/);
  expect(audio.name).toBe(`${story.title}.mp3`);
  expect(audio.bytes.equals((await parent.get(story.audioUrl)).body)).toBe(true);
  expect((await share(/Share the text/)).bytes.toString()).toBe(`${story.title}\n\n${story.text}`);
});

test('the parts of a story link to each other', async ({ page, phone, parent }) => {
  const first = await parent.addStory();
  const second = await parent.addStory({ sequelOf: first.id, valueIds: ['sharing'] });
  await phone.launch(parent);
  await openStory(page, first);
  for (const [link, { title }] of [
    [/The next part/, second],
    [/The part before/, first],
  ]) {
    await button(page, 'More about this story').click();
    await expect(button(page, /What happens next/)).toContainText('1 credit');
    await button(page, link).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByRole('heading', { name: title }).first()).toBeVisible();
  }
});

test('a report needs a reason, survives a failed send, and is stored with its note', async ({
  page,
  phone,
  parent,
  backend,
}) => {
  const story = await parent.addStory();
  await phone.launch(parent);
  await openStory(page, story);
  await button(page, 'More about this story').click();
  await button(page, 'Report this story').click();
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('The wind scared her.');
  await button(page, 'Send report').click();
  await expect(page.getByText('Please choose a reason.')).toBeVisible();
  await page.getByRole('radio', { name: /frightening/ }).click();

  phone.network.set('down');
  await button(page, 'Send report').click();
  await expect(page.getByText(/This needs a connection/)).toBeVisible();
  phone.network.set('up');
  await button(page, 'Send report').click();
  await expect(page.getByRole('heading', { name: 'Thank you for telling us' })).toBeVisible();
  expect(
    await backend.query('select reason, note from story_reports where story_id = $1', [story.id]),
  ).toEqual([{ reason: 'frightening', note: 'The wind scared her.' }]);
});

test('a story can be deleted from the Player, even while it plays', async ({ page, phone, parent }) => {
  const story = await parent.addStory();
  await phone.launch(parent);
  await openStory(page, story);
  await play(page);
  await button(page, 'More about this story').click();
  await button(page, 'Delete story').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(button(page, 'Create your first story')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  expect((await parent.get(`/stories/${story.id}`)).status).toBe(404);
});
