import { expect, type Page } from '@playwright/test';

import type { Backend } from './backend';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

/** Text on the screen in front. The screens behind it stay in the page. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export async function openSetting(page: Page, name: string) {
  await tab(page, 'Settings').click();
  await page.getByRole('button', { name }).click();
}

async function sendCredentials(page: Page, { email, password }) {
  await field(page, 'E-mail').fill(email);
  await page.keyboard.press('Enter');
  await expect(field(page, 'Password')).toBeFocused();
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
}

export async function signInFromWelcome(page: Page, credentials) {
  await button(page, 'Sign in').click();
  await sendCredentials(page, credentials);
}

export async function signUpFromWelcome(page: Page, credentials) {
  await button(page, 'Create an account').click();
  await sendCredentials(page, credentials);
}

export async function mailedCode({ mails }: Backend, address: string) {
  const latest = () => mails.findLast(({ to }) => to === address);
  await expect.poll(latest).toBeDefined();
  return /\d{6}/.exec(latest().text)[0];
}
