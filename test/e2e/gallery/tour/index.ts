import type { Page } from '@playwright/test';

import type { Language } from '@shared/enums';

import { setLocked } from '../../listening/steps';
import { test } from '../../support/fixtures';
import { visitor } from '../../support/visitor';
import { account, settings } from './account';
import { creating } from './creating';
import { firstNight, library } from './family';
import { player, reader } from './listening';
import { offline, waiting } from './trouble';

const legs = {
  account,
  'first-night': firstNight,
  library,
  creating,
  player,
  reader,
  settings,
  waiting,
  offline,
};

/** Fonts load as they are first drawn, and a layout is measured a frame after it. */
export const settled = (page: Page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) {
      await new Promise(requestAnimationFrame);
      await document.fonts.ready;
    }
    const ending = document.getAnimations().filter(({ effect }) => effect.getTiming().iterations < Infinity);
    await Promise.allSettled(ending.map(({ finished }) => finished));
  });

/** Declares tests that between them pass every screen and state, and calls `atStop` at each. */
export function tour(language: Language, atStop: (page: Page, name: string) => Promise<unknown>) {
  test.use({ locale: language, contextOptions: { reducedMotion: 'reduce' } });

  for (const [leg, walk] of Object.entries(legs)) {
    test(leg, async ({ page, phone, backend, storyteller, signUp }) => {
      test.slow();
      const parent = await signUp({ uiLanguage: language });
      const app = visitor(page, language);
      let stops = 0;

      async function stop(name: string, awaitedKey?: string) {
        if (awaitedKey) await app.sees(awaitedKey);
        await settled(page);
        await atStop(page, `${leg}-${String(++stops).padStart(2, '0')}-${name}`);
      }

      /** The app checks its connection each time that it comes to the front. */
      async function setNetwork(link: 'up' | 'down') {
        phone.network.set(link);
        await setLocked(page, false);
      }

      await walk({ ...app, page, phone, backend, storyteller, parent, language, setNetwork, stop });
    });
  }
}
