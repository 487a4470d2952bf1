import { randomUUID } from 'node:crypto';

import {
  button,
  field,
  mailedCode,
  openSetting,
  shown,
  signInFromWelcome,
  signUpFromWelcome,
  tab,
} from './support/account-steps';
import { expect, test } from './support/fixtures';

const keptAudio = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('keyval-store').onsuccess = ({ target }) => {
          target.result.transaction('keyval').objectStore('keyval').count().onsuccess = (counted) =>
            resolve(counted.target.result);
        };
      }),
  );

test('acceptance 1: a new account has 3 credits and is invited to create its first story', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await signUpFromWelcome(page, { email: ` Parent-${randomUUID()}@Example.com `, password: 'حديقة هادئة' });

  await expect(button(page, /3 credits/)).toBeVisible();
  await expect(shown(page, 'Create your first story')).toBeVisible();
});

test('acceptance 12: deleting the account signs out, and the address gets no stories or free credits again', async ({
  page,
  phone,
  parent,
}) => {
  const story = await parent.addStory();
  await phone.launch(parent);
  await expect.poll(phone.stored).toContain(story.title);

  await openSetting(page, 'Delete account');
  await expect(shown(page, 'Your 2 unused credits will be lost.')).toBeVisible();
  await field(page, 'Type DELETE to confirm').fill('delet');
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('delete ');
  await button(page, 'Delete for good').click();

  await expect(shown(page, 'Your account and its stories have been deleted.')).toBeVisible();
  expect((await parent.get('/account')).status).toBe(401);
  await expect.poll(phone.stored).not.toMatch(/Maryam|example\.com|Token/);

  await signUpFromWelcome(page, parent);
  await expect(button(page, /0 credits/)).toBeVisible();
  await tab(page, 'Library').click();
  await expect(shown(page, 'No stories yet')).toBeVisible();
});

test('sign-up says what is wrong beside the field, and carries the address over to sign-in', async ({
  page,
  phone,
  parent,
}) => {
  await phone.launch();
  await signUpFromWelcome(page, { email: 'parent@', password: 'short' });
  await expect(shown(page, 'Enter an e-mail address like name@example.com.')).toBeVisible();
  await expect(shown(page, 'Use at least 8 characters.')).toBeVisible();

  await field(page, 'E-mail').fill(parent.email.toUpperCase());
  await field(page, 'Password').fill('long enough now');
  await button(page, 'Create account').click();
  await expect(shown(page, 'There is already an account with this e-mail.')).toBeVisible();

  await button(page, 'Have an account? Sign in').click();
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(shown(page, 'That e-mail and password don’t match.')).toBeVisible();
  await field(page, 'Password').fill(parent.password);
  await button(page, 'Sign in').click();
  await expect(tab(page, 'Home')).toBeVisible();
});

test('signing in without a connection says so, and keeps what was typed', async ({ page, phone, parent }) => {
  phone.network.set('down');
  await phone.launch();
  await signInFromWelcome(page, parent);
  await expect(shown(page, 'We can’t reach Layluna just now.')).toBeVisible();

  phone.network.set('up');
  await button(page, 'Sign in').click();
  await expect(button(page, /3 credits/)).toBeVisible();
});

test('a forgotten password is replaced with a mailed code', async ({ page, phone, parent, backend }) => {
  await phone.launch();
  await button(page, 'Sign in').click();
  await field(page, 'E-mail').fill(parent.email);
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send me a code').click();
  const code = await mailedCode(backend, parent.email);

  await field(page, 'Code from the e-mail').fill(code === '000000' ? '111111' : '000000');
  await field(page, 'New password').fill('a brand new lantern');
  await button(page, 'Save and sign in').click();
  await expect(shown(page, 'That code doesn’t match')).toBeVisible();
  await field(page, 'Code from the e-mail').fill(code);
  await button(page, 'Save and sign in').click();

  await expect(tab(page, 'Home')).toBeVisible();
  const login = await parent.post('/auth/login', { email: parent.email, password: 'a brand new lantern' });
  expect(login.body).toHaveProperty('accessToken');
});

test('signing out leaves no list, text or audio for the next parent', async ({
  page,
  phone,
  parent,
  signUp,
}) => {
  const story = await parent.addStory();
  await parent.patch(`/stories/${story.id}`, { favourite: true });
  await phone.launch(parent);
  await expect.poll(phone.stored).toContain(story.text.slice(0, 30));
  await expect.poll(() => keptAudio(page)).toBe(1);

  await openSetting(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(phone.stored).not.toMatch(/Maryam|example\.com|Token/);
  await expect.poll(() => keptAudio(page)).toBe(0);
  await expect.poll(() => phone.network.requests).toContain('POST /auth/logout');
  await signInFromWelcome(page, await signUp());
  await expect(shown(page, 'Create your first story')).toBeVisible();
});
