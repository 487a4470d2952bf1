import { test as base, type BrowserContextOptions, expect } from '@playwright/test';

import type { Newcomer } from '../../support/api';
import { type Backend, startBackend } from './backend';
import { type Family, newFamily } from './family';
import { type Phone, preparePhone } from './phone';

interface Fixtures {
  /** The test's `page` as a phone. */
  phone: Phone;
  anotherPhone: (options?: BrowserContextOptions) => Promise<Phone>;
  /** A new account with its three credits. */
  parent: Family;
  signUp: (newcomer?: Newcomer) => Promise<Family>;
  /** Steers the test storyteller, which behaves well again after the test. */
  storyteller: Backend['storyteller'];
}

function putAway(phone: Phone) {
  const faults = [...phone.faults];
  phone.network.close();
  expect.soft(faults).toEqual([]);
}

export const test = base.extend<Fixtures, { backend: Backend }>({
  backend: [
    async ({}, use) => {
      const backend = await startBackend();
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  async phone({ page, backend }, use) {
    const phone = await preparePhone(page, backend.url);
    await use(phone);
    putAway(phone);
  },

  async anotherPhone({ browser, backend }, use) {
    const phones: Phone[] = [];
    await use(async (options) => {
      phones.push(await preparePhone(await browser.newPage(options), backend.url));
      return phones.at(-1);
    });
    phones.forEach(putAway);
    await Promise.all(phones.map(({ page }) => page.close()));
  },

  signUp: ({ backend }, use) => use((newcomer) => newFamily(backend.url, newcomer)),

  parent: async ({ signUp }, use) => use(await signUp()),

  async storyteller({ backend }, use) {
    await use(backend.storyteller);
    await backend.storyteller.set({});
  },
});

export { expect };
