import { findValue } from '@shared/catalogue';

import { expect, test } from './support/fixtures';
import { playerIsOpen, stepper, storiesOf } from './support/stepper';

test('a double tap and a lost reply make one story, even from the last credit', async ({
  page,
  phone,
  parent,
}) => {
  await parent.addStory();
  await parent.addStory();
  const { button, reachReview, create } = stepper(page);
  await phone.launch(parent);
  await reachReview();

  await page.route('**/api/stories', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await button('Create').dblclick();
  await expect(page.getByRole('alert')).toContainText('can’t reach');
  await page.unroute('**/api/stories');
  await create();

  await playerIsOpen(page);
  expect(await storiesOf(parent)).toHaveLength(3);
});

test('a draft outlives a restart and a lost connection', async ({ page, phone, parent }) => {
  await parent.addChild();
  const { button, reachReview } = stepper(page);
  await phone.launch(parent);
  await reachReview({ theme: 'A kitten in the rain' });

  await phone.launch();
  await button('Create a story').click();
  await expect(page.getByText('A kitten in the rain')).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await expect(button('Create')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(button('Create')).toBeEnabled();

  await button('Close').click();
  await button('Discard them').click();
  await button('Create a story').click();
  await expect(page.getByText('0 of 4')).toBeVisible();
});

test('with no credit left, Create leads through the Store and back to the draft', async ({
  page,
  phone,
  parent,
}) => {
  await parent.addChild();
  const { reachReview, create } = stepper(page);
  await phone.launch(parent);
  await reachReview({ theme: 'A kitten in the rain' });
  for (let spent = 0; spent < 3; spent++) await parent.addStory();

  await create();
  await page.getByRole('button', { name: /^Buy/ }).click();
  await page.getByRole('button', { name: /^Pay/ }).click();
  await create();
  await playerIsOpen(page);
  expect((await storiesOf(parent))[0].theme).toBe('A kitten in the rain');
});

test('a child deleted on another phone is asked for again', async ({ page, phone, parent }) => {
  const maryam = await parent.addChild();
  await parent.addChild({ name: 'Yusuf', gender: 'boy' });
  const { choice, next, reachReview, create } = stepper(page);
  await phone.launch(parent);
  await reachReview();
  await parent.delete(`/children/${maryam.id}`);
  await create();

  await choice('Yusuf').click();
  await expect(choice('Maryam')).toBeHidden();
  await next();
  await expect(choice('Patience')).toBeChecked();
  expect(await parent.balance()).toBe(3);
});

test('Tonight is two taps from launch to writing, with a new value', async ({ page, phone, parent }) => {
  await parent.addChild({ name: 'Adam', gender: 'boy' });
  const childIds = [(await parent.addChild()).id, (await parent.addChild({ name: 'Layla' })).id];
  await parent.addStory({ childIds, voice: 'calm', theme: 'A kitten', challengeId: 'gentle-hands' });
  await phone.launch(parent);

  const tonight = page.getByRole('button', { name: /^Tonight/ });
  await expect(tonight).toContainText('Maryam and Layla');
  const offer = await tonight.textContent();
  await tonight.click();
  await stepper(page).create();

  await playerIsOpen(page);
  const [story] = await storiesOf(parent);
  expect(story).toMatchObject({ childIds, voice: 'calm', language: 'en', theme: null, challengeId: null });
  expect(story.valueIds).not.toContain('patience');
  expect(offer).toContain(findValue(story.valueIds[0]).labels.en);
});

test('a line of Tonight can be changed, and the parent’s own draft waits meanwhile', async ({
  page,
  phone,
  parent,
}) => {
  await parent.addStory();
  const { button, next, reachReview, create } = stepper(page);
  await phone.launch(parent);
  await reachReview({ theme: 'A kitten in the rain' });
  await button('Close').click();
  await button('Keep my choices').click();

  await page.getByRole('button', { name: /^Tonight/ }).click();
  await page.getByRole('button', { name: /^Language and narrator/ }).click();
  await page.getByRole('radio', { name: 'Soft' }).click();
  await next();
  await create();
  await playerIsOpen(page);
  expect((await storiesOf(parent))[0]).toMatchObject({ voice: 'soft', theme: null });

  await page.getByRole('button', { name: /^Close/ }).click();
  await button('Create a story').click();
  await expect(page.getByText('A kitten in the rain')).toBeVisible();
});

test('a sequel shows its cost, and continues its story with a new value', async ({
  page,
  phone,
  parent,
  storyteller,
}) => {
  const first = await parent.addStory();
  const { button, create } = stepper(page);
  await phone.launch(parent);
  await page.getByRole('tab', { name: 'Library' }).click();
  await button(`Options for ${first.title}`).click();
  await button('What happens next A new part, for 1 credit').click();

  await expect(page.getByText('Continues the story')).toBeVisible();
  await expect(page.getByText('This story uses 1 credit')).toBeVisible();
  expect(await parent.balance()).toBe(2);
  await create();

  await playerIsOpen(page);
  const [sequel] = await storiesOf(parent);
  expect(sequel).toMatchObject({ sequelOf: first.id, title: 'Maryam Returns to the Garden' });
  expect(sequel.valueIds).not.toContain('patience');
  expect((await storyteller.calls()).briefs.at(-1).previousStory.text).toBe(first.text);
  expect(await parent.balance()).toBe(1);
});
