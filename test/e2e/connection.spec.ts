import { button, shown, tab } from './support/account-steps';
import { expect, test } from './support/fixtures';

const expireAccessToken = (page) =>
  page.evaluate(() => {
    localStorage.tokens = JSON.stringify({ ...JSON.parse(localStorage.tokens), accessToken: 'expired' });
  });

test('a cold start with an expired token and a server that never answers shows the library, then recovers', async ({
  page,
  phone,
  parent,
}) => {
  const story = await parent.addStory();
  await phone.launch(parent);
  await expect.poll(phone.stored).toContain(story.title);
  await expireAccessToken(page);
  phone.network.set('silent');

  await phone.launch();
  await tab(page, 'Library').click();
  await expect(shown(page, story.title)).toBeVisible();
  await expect(shown(page, 'You’re offline')).toBeVisible();

  const yusuf = await parent.addChild({ name: 'Yusuf', gender: 'boy' });
  const newer = await parent.addStory({ childIds: [yusuf.id] });
  phone.network.set('up');
  await expect(shown(page, newer.title)).toBeVisible();
  await expect(shown(page, 'You’re offline')).toBeHidden();
  expect(phone.network.requests.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
});

test('a 502 counts as offline and signs nobody out', async ({ page, phone, parent }) => {
  await phone.launch(parent);
  await expect.poll(phone.stored).toContain(parent.email);
  await expireAccessToken(page);
  phone.network.set('badGateway');

  await phone.launch();
  await button(page, /3 credits/).click();
  await expect(shown(page, 'You’re offline')).toBeVisible();

  phone.network.set('up');
  await expect(shown(page, 'Welcome gift')).toBeVisible();
});

test('a stream that is cut after paragraph 2 shows each paragraph once, for one credit', async ({
  page,
  phone,
  parent,
  storyteller,
}) => {
  const paragraphs = (await parent.addStory()).text.split('\n\n');
  await storyteller.set({ hang: 'writing', afterParagraphs: 2 });
  await parent.startStory();
  await phone.launch(parent);
  await shown(page, /writ/i).first().click();
  await expect(shown(page, paragraphs[1])).toBeVisible();

  phone.network.cut();
  await storyteller.set({ hang: 'narration' });

  for (const paragraph of paragraphs.toReversed()) await expect(shown(page, paragraph)).toHaveCount(1);
  expect(await parent.balance()).toBe(1);
});

test('a story deleted on another phone leaves this one’s cache', async ({ page, phone, parent }) => {
  const story = await parent.addStory();
  await parent.patch(`/stories/${story.id}`, { favourite: true });
  await phone.launch(parent);
  await expect.poll(phone.stored).toContain(story.text.slice(0, 30));

  await parent.delete(`/stories/${story.id}`);
  await phone.launch();

  await expect(shown(page, 'Create your first story')).toBeVisible();
  await expect.poll(phone.stored).not.toContain(story.title);
});

test('a stored copy that breaks a screen leads to a way back, not to a crash at every launch', async ({
  page,
  phone,
  parent,
}) => {
  const story = await parent.addStory();
  await phone.launch(parent);
  await expect.poll(phone.stored).toContain(story.title);
  await page.goto(`${phone.network.url}/blank`);
  await page.evaluate(() => {
    localStorage['account/cache'] = localStorage['account/cache'].replaceAll('childSnapshot', 'damaged');
  });

  await phone.launch();
  await expect(shown(page, 'Your stories are safe.')).toBeVisible();
  expect(phone.faults.splice(0)).not.toEqual([]);
  await button(page, 'Back to the start').click();

  await expect(shown(page, story.title)).toBeVisible();
});
