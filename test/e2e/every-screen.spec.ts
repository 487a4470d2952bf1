import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { TOUCH_TARGET } from '@/constants/layout';
import { locales } from '@/data/locales';

import { tour } from './gallery/tour';
import { expect, test } from './support/fixtures';

const keysOf = (branch: object, stem = ''): string[] =>
  Object.entries(branch).flatMap(([key, value]) =>
    typeof value === 'string' ? stem + key.replace(/_(one|other)$/, '') : keysOf(value, `${stem}${key}.`),
  );

/** A key that is one plain word can't be told from that word. */
const keys = Object.values(locales.en)
  .flatMap((namespace) => keysOf(namespace))
  .filter((key) => /[.A-Z]/.test(key));

async function rawKeys(page: Page) {
  const wordsAndLabels = await page.locator('body').ariaSnapshot();
  return [...keys, '{{'].filter((key) => wordsAndLabels.includes(key));
}

async function graveViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

const smallTargets = (page: Page) =>
  page
    .locator(
      'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]',
    )
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls
          // A list may have dropped a row since it was found.
          .filter(({ isConnected }) => isConnected)
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map(
            (small) => `${small.ariaLabel ?? small.innerText}: ${small.offsetWidth}×${small.offsetHeight}`,
          ),
      TOUCH_TARGET,
    );

for (const [language, colorScheme] of [
  ['en', 'light'],
  ['ar', 'dark'],
]) {
  test.describe(`every screen passes axe, fits a thumb and shows no raw key (${language}, ${colorScheme})`, () => {
    test.use({ colorScheme });
    tour(language, async (page, name) => {
      for (const faultsOf of [rawKeys, smallTargets, graveViolations]) {
        expect.soft(await faultsOf(page), name).toEqual([]);
      }
    });
  });
}
