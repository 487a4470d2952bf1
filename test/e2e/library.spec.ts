import { expect, test } from './support/fixtures';

async function openLibrary(phone, parent) {
  await phone.launch(parent);
  await phone.page.getByRole('tab').nth(1).click();
  return {
    button: (name) => phone.page.getByRole('button', { name, exact: true }),
    rows: phone.page.getByRole('button', { name: /^\S+ and the Garden Lantern/ }),
  };
}

async function swipe(row, distance) {
  const { mouse } = row.page();
  await row.hover();
  const box = await row.boundingBox();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 12 });
  await mouse.up();
}

test('the Library lists the newest first, and finds a story by title or child', async ({
  page,
  phone,
  parent,
}) => {
  const zoe = await parent.addChild({ name: 'Zoé' });
  const adam = await parent.addChild({ name: 'Adam', gender: 'boy' });
  await parent.addStory({ childIds: [adam.id, zoe.id] });
  await parent.addStory({ childIds: [(await parent.addChild()).id] });
  const { rows } = await openLibrary(phone, parent);
  await expect(rows).toHaveText([/^Maryam/, /^Adam/]);

  await page.getByRole('searchbox').fill(' ZOE');
  await expect(rows).toHaveText([/^Adam/]);
  await page.getByRole('searchbox').fill('dragon');
  await expect(page.getByText('No story found')).toBeVisible();
  await page.getByRole('searchbox').fill('lantern');
  await expect(rows).toHaveCount(2);
});

test('a long Library pages as it scrolls and is searched whole, while Home keeps to five', async ({
  page,
  phone,
  parent,
}) => {
  test.slow();
  await parent.buy('pack_20');
  await parent.buy('pack_20');
  await parent.addChild();
  const oldest = await parent.addStory({ childIds: [(await parent.addChild({ name: 'Safiya' })).id] });
  for (let count = 0; count < 31; count++) await parent.addStory();
  const { button, rows } = await openLibrary(phone, parent);

  await page.getByRole('searchbox').fill('safiya');
  await expect(rows).toHaveText([/^Safiya/]);
  await button('Clear').click();
  await expect(button(`Play ${oldest.title}`)).toBeHidden();
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1_000);
    await expect(button(`Play ${oldest.title}`)).toBeInViewport({ timeout: 500 });
  }).toPass();

  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(rows).toHaveCount(5);
});

test('a swipe asks before it deletes', async ({ page, phone, parent }) => {
  const story = await parent.addStory();
  const { button, rows } = await openLibrary(phone, parent);
  await swipe(rows, -120);
  await expect(page.getByRole('dialog')).toContainText(story.title);
  await button('Cancel').click();
  expect((await parent.get(`/stories/${story.id}`)).status).toBe(200);

  await swipe(rows, -120);
  await button('Delete').click();
  await expect(page.getByText('No stories yet')).toBeVisible();
  expect((await parent.get(`/stories/${story.id}`)).status).toBe(404);
});

test('in Arabic the swipe runs the other way', async ({ page, phone, signUp }) => {
  const parent = await signUp({ uiLanguage: 'ar' });
  const story = await parent.addStory();
  const { rows } = await openLibrary(phone, parent);
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await swipe(rows, 120);
  await expect(page.getByRole('dialog')).toContainText(story.title);
});

test('deleting an unfinished story says whether its credit comes back', async ({
  page,
  phone,
  parent,
  storyteller,
}) => {
  await storyteller.set({ hang: 'writing', afterParagraphs: 0 });
  await parent.startStory();
  const { button } = await openLibrary(phone, parent);
  await button(/^Options for/).click();
  await button('Delete story').click();
  await expect(page.getByRole('dialog')).toContainText('your credit will be returned');

  await storyteller.set({ hang: 'narration' });
  await expect(page.getByRole('dialog')).toContainText('credit won’t be returned');
  await button('Delete').click();
  await expect(page.getByText('No stories yet')).toBeVisible();
  expect(await parent.balance()).toBe(2);
});

test('a failed story is retried from the Library, and its credit is spent only once', async ({
  page,
  phone,
  parent,
  storyteller,
}) => {
  await storyteller.set({ fail: 'writing' });
  await parent.addStory();
  const { button } = await openLibrary(phone, parent);
  await expect(button(/^A story for Maryam.*credit returned/)).toBeVisible();
  await button('Retry').click();
  await expect(page.getByRole('heading', { name: /Story couldn’t be written/ })).toBeVisible();

  await storyteller.set({});
  for (let taps = 0; taps < 2; taps++) {
    await button(/^Close/).click();
    await button('Retry').last().click();
    await expect(button('Read along')).toBeVisible();
  }
  expect(await parent.balance()).toBe(2);
});

test('a story can be made a favourite and put up next', async ({ page, phone, parent }) => {
  const story = await parent.addStory();
  await parent.addStory({ childIds: [(await parent.addChild({ name: 'Layla' })).id] });
  const { button, rows } = await openLibrary(phone, parent);
  await button(`Options for ${story.title}`).click();
  await button('Add to favourites').click();
  await page.getByRole('checkbox', { name: 'Favourites' }).click();
  await expect(rows).toHaveText([/^Maryam/]);

  await button(`Options for ${story.title}`).click();
  await button('Add to up next').click();
  await expect(rows).toHaveAccessibleName(/Favourite Available offline In up next/);

  await button(`Options for ${story.title}`).click();
  await button('Remove from favourites').click();
  await expect(page.getByText('No favourites yet')).toBeVisible();
});

test('offline, the list stays, and deleting and creating say why they wait', async ({
  page,
  phone,
  parent,
}) => {
  const story = await parent.addStory();
  await phone.launch(parent);
  await expect.poll(phone.stored).toContain(story.title);
  phone.network.set('down');
  const { button, rows } = await openLibrary(phone);
  await expect(page.getByRole('alert')).toContainText('You’re offline');

  await swipe(rows, -120);
  await expect(page.getByRole('dialog')).toContainText('Deleting a story needs a connection');
  await expect(button('Delete')).toBeDisabled();
  await button('Cancel').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(button('Create a story')).toBeDisabled();
});

test('a Library that cannot load offers another try', async ({ page, phone, parent }) => {
  await parent.addStory();
  const list = /\/api\/stories(\?|$)/;
  await page.route(list, (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal', message: '' } } }),
  );
  const { button, rows } = await openLibrary(phone, parent);
  await expect(page.getByRole('heading', { name: 'That didn’t load' })).toBeVisible();
  await page.unroute(list);
  await button('Try again').click();
  await expect(rows).toHaveCount(1);
});
