import path from 'node:path';

import { palettes } from '@/constants/palettes';

import { test } from '../support/fixtures';
import { visitor } from '../support/visitor';
import { addChildren, addTale } from './household';
import { settled } from './tour';

const FILE = path.resolve(__dirname, '../../../dist/screenshots/readme.png');

test.use({ deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } });

test('readme', async ({ page, phone, backend, storyteller, parent }) => {
  const { press, pick, button, dismiss, sees } = visitor(page, 'en');
  const pictures: string[] = [];
  async function take() {
    await settled(page);
    pictures.push((await page.screenshot()).toString('base64'));
  }

  await storyteller.set({ audioSec: 312 });
  await parent.buy('pack_5');
  const [yusuf, maryam, adam] = await addChildren(parent, ['Yusuf', 'Maryam', 'Adam']);
  const tell = (children, ...valueIds) => addTale(backend, parent, { language: 'en', children, valueIds });
  for (const children of [[adam], [maryam], [yusuf, adam], [yusuf]]) await tell(children, 'hope');
  const story = await tell([maryam, yusuf], 'patience', 'thankfulness');
  await parent.put(`/stories/${story.id}/progress`, { positionSec: 130 });

  await phone.launch();
  await sees('auth:welcome.tagline');
  await take();
  await phone.launch(parent);
  await sees('home:continue.title');
  await sees('home:tonight.title');
  await take();

  await press('home:create');
  for (const { name } of [maryam, yusuf]) await page.getByRole('checkbox', { name }).click();
  await press('actions.next');
  for (const index of [1, 3]) await page.getByRole('checkbox').nth(index).click();
  await take();
  await press('actions.close');
  await dismiss('create:leave.discard');

  await press('home:continue.title');
  await press('player:nightSound.title');
  await pick('player:nightSound.names.rain');
  await dismiss();
  await press('player:timer.title');
  await page.getByRole('radio', { name: '20 minutes' }).click();
  await press('player:play');
  await button('player:pause').waitFor();
  await take();

  await press('reader:title');
  await page.getByText(story.paragraphs[0]).click();
  await page.getByText('Written by AI').scrollIntoViewIfNeeded();
  await take();

  await page.goto(`${phone.network.url}/blank`);
  await page.setContent(`
    <style>
      main { display: inline-flex; gap: 12px; padding: 16px; background: ${palettes.light.border} }
      img { width: 195px; border-radius: 14px }
    </style>
    <main>${pictures.map((picture) => `<img src="data:image/png;base64,${picture}">`).join('')}</main>`);
  await page.locator('main').screenshot({ path: FILE });
});
