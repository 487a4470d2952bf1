import { expect, type Page } from '@playwright/test';

import { settleIn } from '../household';

const TABS = ['home', 'library', 'children', 'settings'];

/** Keeps the matching requests waiting. Once the returned function is called, they all fail. */
async function stall(page: Page, requests: RegExp) {
  let fail;
  const failed = new Promise((resolve) => (fail = resolve));
  await page.route(requests, async (route) => {
    await failed;
    await route.fulfill({ status: 500, json: { error: { code: 'internal', message: '' } } });
  });
  return fail;
}

/** A phone that has nothing stored yet, while the server is slow, then failing, then out of reach. */
export async function waiting({ page, phone, parent, tab, text, setNetwork, stop }) {
  async function eachTab(state: string, sign) {
    for (const name of TABS) {
      await tab(name);
      await sign.last().waitFor();
      await stop(`${name}-${state}`);
    }
  }

  const stalled = /\/api\/(?!health)/;
  const fail = await stall(page, stalled);
  await phone.launch(parent);
  await eachTab('loading', page.getByRole('progressbar'));
  fail();
  await eachTab('error', text('errors:codes.internal'));
  await page.unroute(stalled);
  await setNetwork('down');
  await eachTab('offline', text('offline.title').or(text('settings:offline')));
}

/** A phone that knows the family, when things go wrong later. */
export async function offline({
  page,
  phone,
  backend,
  parent,
  language,
  press,
  open,
  tab,
  setNetwork,
  stop,
}) {
  const { story } = await settleIn(backend, parent, language);
  const stalled = new RegExp(`/api/stories/${story.id}$`);
  const fail = await stall(page, stalled);
  await phone.launch(parent);
  await open(story.title);
  await stop('player-loading');
  fail();
  await stop('player-error', 'errorTitle');

  await page.unroute(stalled);
  await setNetwork('down');
  await stop('player', 'player:unavailable.offlineMessage');
  await press('player:close');
  for (const name of TABS) {
    await tab(name);
    await stop(name);
  }
  await press('settings:getCredits');
  await stop('store', 'store:offline');

  await setNetwork('up');
  await expect.poll(phone.stored).toContain('childSnapshot');
  await page.goto(`${phone.network.url}/blank`);
  await page.evaluate(() => {
    localStorage['account/cache'] = localStorage['account/cache'].replaceAll('childSnapshot', 'damaged');
  });
  const faultsBefore = phone.faults.length;
  await phone.launch();
  await stop('way-back', 'errors:crash.body');
  // React logs the crash that was caused on purpose.
  phone.faults.splice(faultsBefore);
}
