import { button, shown } from './support/account-steps';
import { expect, test } from './support/fixtures';

const BUY_FIVE = 'Buy 5 stories for $3.99';

async function openStore(phone, parent) {
  await phone.launch(parent);
  await button(phone.page, /\d credits/).click();
}

async function payForFive(page) {
  await button(page, BUY_FIVE).click();
  await button(page, /^Pay \$3\.99/).click();
}

test('acceptance 7: with no credits, Create opens the Store, and buying leads on to Create', async ({
  page,
  phone,
  parent,
}) => {
  for (let credit = 0; credit < 3; credit++) await parent.addStory();
  await phone.launch(parent);
  await expect(button(page, /0 credits/)).toBeVisible();

  await button(page, 'Create a story').click();
  await expect(page.getByRole('heading', { name: 'Store', exact: true })).toBeVisible();

  await payForFive(page);
  await expect(page.getByRole('heading', { name: 'New story' })).toBeVisible();
});

test('acceptance 11: pack_5 adds 5 credits, and replaying its transaction adds nothing', async ({
  page,
  phone,
  parent,
}) => {
  await openStore(phone, parent);
  await expect(page.getByRole('radio')).toHaveCount(4);
  const claim = page.waitForRequest('**/api/purchases');

  await payForFive(page);

  await expect(shown(page, /^8 credits$/)).toBeVisible();
  await expect(shown(page, 'Pack bought')).toBeVisible();
  const replay = await parent.post('/purchases', (await claim).postDataJSON());
  expect(replay.body).toEqual({ credited: 0, balance: 8 });
  await button(page, 'Restore purchases').click();
  await expect(shown(page, 'Everything you’ve paid for is already here.')).toBeVisible();
  expect(await parent.balance()).toBe(8);
});

test('a cancelled or failed payment changes nothing', async ({ page, phone, parent }) => {
  await openStore(phone, parent);
  await page.getByRole('radio', { name: '1 story for $0.99' }).click();

  await button(page, 'Buy 1 story for $0.99').click();
  await button(page, 'Cancel the purchase').click();
  await button(page, 'Buy 1 story for $0.99').click();
  await button(page, 'Make the payment fail').click();

  await expect(shown(page, 'The payment didn’t go through.')).toBeVisible();
  expect(phone.network.requests).not.toContain('POST /purchases');
  expect(await parent.balance()).toBe(3);
});

test('an app killed between the payment and its report is credited once at the next launch', async ({
  page,
  phone,
  parent,
}) => {
  await openStore(phone, parent);
  await page.route('**/api/purchases', () => {}, { times: 1 });
  const neverArrives = page.waitForRequest('**/api/purchases');
  await payForFive(page);
  await neverArrives;
  expect(await parent.balance()).toBe(3);

  await phone.launch();
  await expect(button(page, /8 credits/)).toBeVisible();

  await phone.launch();
  await button(page, /8 credits/).click();
  await expect(shown(page, 'Pack bought')).toHaveCount(1);
});

test('a payment made as the connection drops is credited when it returns', async ({
  page,
  phone,
  parent,
}) => {
  await openStore(phone, parent);
  await button(page, BUY_FIVE).click();
  phone.network.set('down');
  await button(page, /^Pay/).click();

  await expect(shown(page, 'Your payment is safe.')).toBeVisible();
  await expect(shown(page, 'You’re offline. Connect to buy')).toBeVisible();
  await expect(button(page, BUY_FIVE)).toBeDisabled();

  phone.network.set('up');
  await expect(shown(page, /^8 credits$/)).toBeVisible();
  await expect(shown(page, 'Your payment is safe.')).toBeHidden();
});
