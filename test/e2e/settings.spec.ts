import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import {
  button,
  field,
  mailedCode,
  openSetting,
  shown,
  signInFromWelcome,
  tab,
} from './support/account-steps';
import { expect, test } from './support/fixtures';

const accountOf = (parent) => expect.poll(async () => (await parent.get('/account')).body);
const choose = (page, name) => page.getByRole('radio', { name }).click();

test('the default narrator and story language are saved to the account', async ({ page, phone, parent }) => {
  await phone.launch(parent);
  await openSetting(page, 'Story language');
  await choose(page, 'Français');
  await openSetting(page, 'Narrator');
  await choose(page, 'Wise');

  await accountOf(parent).toMatchObject({
    defaultStoryLanguage: 'fr',
    defaultVoice: 'wise',
    uiLanguage: 'en',
  });
  await expect(button(page, /Narrator\s*Wise/)).toBeVisible();
});

test('the app starts in the phone’s language', async ({ anotherPhone }) => {
  const { page, launch } = await anotherPhone({ locale: 'ar-EG' });
  await launch();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
});

test('a language chosen offline reaches the account, and from there another phone', async ({
  page,
  phone,
  parent,
  anotherPhone,
}) => {
  await phone.launch(parent);
  await expect.poll(phone.stored).toContain(parent.email);
  phone.network.set('down');
  await openSetting(page, 'App language');
  await choose(page, 'العربية');
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');

  await phone.launch();
  phone.network.set('up');
  await accountOf(parent).toMatchObject({ uiLanguage: 'ar' });
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');

  const other = await anotherPhone();
  await other.launch();
  await signInFromWelcome(other.page, parent);
  await expect(other.page.locator('html')).toHaveAttribute('lang', 'ar');
});

test('a new password keeps this phone signed in and sends the other to Welcome', async ({
  page,
  phone,
  parent,
  anotherPhone,
}) => {
  const other = await anotherPhone();
  await other.launch(parent);
  await phone.launch(parent);
  await openSetting(page, 'Change password');

  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill('a brand new lantern');
  await button(page, 'Save password').click();
  await expect(shown(page, 'That isn’t your current password.')).toBeVisible();
  await field(page, 'Current password').fill(parent.password);
  await button(page, 'Save password').click();
  await expect(shown(page, 'Your password has been changed.')).toBeVisible();

  await other.launch();
  await expect(shown(other.page, 'You were signed out.')).toBeVisible();
  await phone.launch();
  await button(page, /3 credits/).click();
  await expect(shown(page, 'Welcome gift')).toBeVisible();
});

test('a new e-mail is confirmed by a code sent to it', async ({ page, phone, parent, backend }) => {
  const address = `new-${randomUUID()}@example.com`;
  await phone.launch(parent);
  await openSetting(page, 'Change e-mail');
  await field(page, 'New e-mail').fill(address);
  await field(page, 'Current password').fill(parent.password);
  await button(page, 'Send me a code').click();
  await field(page, 'Code from the e-mail').fill(await mailedCode(backend, address));
  await button(page, 'Confirm e-mail').click();

  await expect(tab(page, 'Settings')).toBeVisible();
  await expect(shown(page, address)).toBeVisible();
  await accountOf(parent).toMatchObject({ authSubject: address });
});

test('the export holds the family’s children and stories', async ({ page, phone, parent }) => {
  const story = await parent.addStory();
  await phone.launch(parent);
  const download = page.waitForEvent('download');
  await openSetting(page, 'Export my data');

  expect((await download).suggestedFilename()).toBe('My Layluna data.json');
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    children: [{ name: 'Maryam' }],
    stories: [{ title: story.title, text: story.text }],
  });
});

test('the privacy page opens before sign-up, without a connection', async ({ page, phone }) => {
  phone.network.set('down');
  await phone.launch();
  await button(page, 'Create an account').click();
  await button(page, 'How we look after your data').click();
  await expect(page.getByRole('heading', { name: /delet/i })).toBeVisible();
});
