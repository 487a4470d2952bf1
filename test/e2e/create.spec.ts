import { expect, test } from './support/fixtures';
import { playerIsOpen, stepper, storiesOf } from './support/stepper';

test('acceptance 2: a fifth child is refused with a hint', async ({ page, phone, parent }) => {
  const names = ['Maryam', 'Yusuf', 'Adam', 'Layla', 'Zayd'];
  for (const name of names) await parent.addChild({ name });
  const { button, choice } = stepper(page);
  await phone.launch(parent);
  await button('Create a story').click();
  await expect(button('Next')).toBeDisabled();

  for (const name of names) await choice(name).click();
  await expect(page.getByRole('alert')).toContainText('room for four children');
  await expect(choice('Zayd')).not.toBeChecked();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(4);

  await choice('Adam').click();
  await choice('Zayd').click();
  await expect(choice('Zayd')).toBeChecked();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('acceptance 3: a fourth value is not added', async ({ page, phone, parent }) => {
  await parent.addChild();
  const { button, choice, next, tickValue } = stepper(page);
  await phone.launch(parent);
  await button('Create a story').click();
  await choice('Maryam').click();
  await next();

  for (const value of ['Patience', 'Thankfulness', 'Gentleness', 'Truthfulness']) await tickValue(value);
  await expect(page.getByRole('alert')).toContainText('Three values are plenty');
  await expect(choice('Truthfulness')).not.toBeChecked();
  await button('Clear').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
});

test('acceptance 4: a rude theme is rejected and costs nothing', async ({ page, phone, parent }) => {
  await parent.addChild();
  const { button, next, reachReview, create } = stepper(page);
  await phone.launch(parent);
  await reachReview({ theme: 'fuck this' });
  await create();

  await expect(page.getByRole('alert')).toContainText(/rude words.*No credit was used/);
  expect(await parent.balance()).toBe(3);
  expect(await storiesOf(parent)).toEqual([]);

  await button('Change').click();
  await expect(page.getByRole('textbox')).toHaveValue('fuck this');
  await expect(page.getByRole('alert')).toContainText('rude words');
  await page.getByRole('textbox').fill('a'.repeat(301));
  await expect(page.getByRole('alert')).toContainText('300 characters');
  await expect(button('Next')).toBeDisabled();
  await page.getByRole('textbox').fill('A kitten in the rain');
  await next();
  await create();
  await playerIsOpen(page);
});

test('acceptance 5: the last credit buys a story that streams in and joins the Library', async ({
  page,
  phone,
  parent,
  storyteller,
}) => {
  await parent.addStory();
  await parent.addStory();
  await parent.addChild({ name: 'Yusuf', gender: 'boy' });
  const { button, reachReview, create } = stepper(page);
  await phone.launch(parent);
  await expect(button('1 credit')).toBeVisible();
  await reachReview({ child: 'Yusuf' });

  await storyteller.set({ hang: 'writing', afterParagraphs: 1 });
  await create();
  await expect(page.getByRole('heading', { name: 'Yusuf and the Garden Lantern' })).toBeVisible();
  await expect(page.getByText(/The sun was slipping/)).toBeVisible();
  await storyteller.set({ hang: 'narration' });
  await expect(page.getByText('Preparing narration').filter({ visible: true })).toBeVisible();
  await storyteller.set({});

  await playerIsOpen(page);
  await expect(button('Play')).toBeVisible();
  expect((await storiesOf(parent))[0].status).toBe('ready');
  await page.getByRole('button', { name: /^Close/ }).click();
  await expect(button('0 credits')).toBeVisible();
  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(button('Play Yusuf and the Garden Lantern')).toBeVisible();
});

test('acceptance 6: a failed story returns its credit once, and Retry writes it', async ({
  page,
  phone,
  parent,
  storyteller,
  backend,
}) => {
  await parent.addChild();
  await storyteller.set({ fail: 'writing' });
  const { button, reachReview, create } = stepper(page);
  await phone.launch(parent);
  await reachReview({ theme: 'A kitten' });
  await create();

  await expect(page.getByText('Story couldn’t be written — your credit was returned')).toBeVisible();
  expect(await storiesOf(parent)).toMatchObject([{ status: 'failed' }]);
  expect(await parent.balance()).toBe(3);
  const refunds = "select delta from credit_ledger where account_id = $1 and reason = 'refund'";
  expect(await backend.query(refunds, [parent.accountId])).toEqual([{ delta: 1 }]);

  await storyteller.set({});
  await button('Retry').dblclick();
  await playerIsOpen(page);
  expect(await storiesOf(parent)).toMatchObject([
    { status: 'ready', theme: 'A kitten' },
    { status: 'failed' },
  ]);
  expect(await parent.balance()).toBe(2);
});

test('a new parent’s every choice reaches the story', async ({ page, phone, parent }) => {
  const { button, choice, next, create } = stepper(page);
  await phone.launch(parent);
  await button('Create a story').click();
  await button('Add a child').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('مريم');
  await page.getByRole('textbox', { name: 'Age' }).fill('٦');
  await page.getByRole('radio', { name: 'Girl' }).click();
  await button('Save').click();
  await expect(page.getByRole('checkbox', { name: 'مريم' })).toBeChecked();
  await next();

  await page.getByRole('radio', { name: 'Honesty' }).click();
  await choice('Truthfulness').click();
  await page.getByRole('searchbox').fill(' SABR');
  await choice('Patience').first().click();
  await next();
  await page.getByRole('radio', { name: 'Going to bed calmly' }).click();
  await next();
  await button('A day by the sea').click();
  await next();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await button('Hear the voice: Wise').click();
  const isSounding = () =>
    page.locator('video').evaluateAll((all) => all.some((audio) => !audio.paused && audio.currentTime > 0));
  await expect.poll(isSounding).toBe(true);
  await page.getByRole('radio', { name: 'Wise' }).click();
  await next();
  await expect.poll(isSounding).toBe(false);
  await create();

  await playerIsOpen(page);
  expect(await storiesOf(parent)).toMatchObject([
    {
      childSnapshot: [{ name: 'مريم', age: 6, gender: 'girl' }],
      valueIds: ['truthfulness', 'patience'],
      challengeId: 'going-to-bed',
      theme: 'A day by the sea',
      language: 'ar',
      voice: 'wise',
    },
  ]);
});
