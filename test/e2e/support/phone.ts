import type { Page } from '@playwright/test';

import { apiClient } from '../../support/api';
import { startGateway } from './gateway';

export function removeWhatHermesLacks() {
  for (const feature of ['PluralRules', 'Segmenter', 'ListFormat', 'RelativeTimeFormat'])
    Reflect.deleteProperty(Intl, feature);
}

/** A page that stands for one phone. `faults` collects console errors, crashes and calls to other hosts. */
export async function preparePhone(page: Page, apiUrl: string) {
  const network = await startGateway(apiUrl);
  const faults: string[] = [];

  await page.addInitScript(removeWhatHermesLacks);
  page.on('pageerror', (error) => faults.push(`Uncaught: ${error.stack || error.message}`));
  page.on('console', (message) => {
    // Chromium itself logs each refused or dropped request, and the tests cause many on purpose.
    const isAboutRequest = message.location().url.startsWith(`${network.url}/api/`);
    if (message.type() === 'error' && !isAboutRequest)
      faults.push(`Console: ${message.text()} ${message.location().url}`);
  });
  await page.route(new RegExp(`^(?!${network.url}/)https?:`), (route) => {
    faults.push(`Another host: ${route.request().url()}`);
    return route.abort();
  });

  return {
    page,
    network,
    faults,
    /** Starts the app, already signed in if a parent is given. Calling it again is a restart. */
    async launch(parent?: { email: string; password: string }) {
      if (parent) {
        const { email, password } = parent;
        const { body: tokens } = await apiClient(apiUrl).post('/auth/login', { email, password });
        await page.goto(`${network.url}/blank`);
        await page.evaluate((secret) => localStorage.setItem('tokens', secret), JSON.stringify(tokens));
      }
      await page.goto(network.url);
    },
    /** Everything in the phone's key-value storage, as one text. */
    stored: () => page.evaluate(() => Object.entries(localStorage).flat().join('\n')),
  };
}

export type Phone = Awaited<ReturnType<typeof preparePhone>>;
