import type { Locator, Page } from '@playwright/test';

import { languageNames } from '@/lib/i18n/languages';
import { directionOf } from '@shared/direction';

import { expect, test } from './support/fixtures';
import { stepper } from './support/stepper';
import { visitor } from './support/visitor';

const other = { en: 'ar', ar: 'en' };

/** Each story is about a child whose name is in the other script, and that name opens a paragraph. */
const names = { en: 'ليلى', ar: 'Yusuf' };
const openings = { en: `${names.en} found a lantern.`, ar: `${names.ar} وجد فانوسا.` };

async function flow(first: Locator, second: Locator) {
  return (await first.boundingBox()).x < (await second.boundingBox()).x ? 'ltr' : 'rtl';
}

/** From where the browser draws a line's first letter and its full stop. */
const flowOfLine = (line: Locator) =>
  line.evaluate((element) => {
    function placeOf(offset: number) {
      const range = document.createRange();
      range.setStart(element.firstChild, offset);
      range.setEnd(element.firstChild, offset + 1);
      return range.getBoundingClientRect().x;
    }
    const { x, width } = element.getBoundingClientRect();
    const opening = placeOf(element.textContent.search(/\p{L}/u));
    return {
      runs: opening < placeOf(element.textContent.indexOf('.')) ? 'ltr' : 'rtl',
      alignedFor: opening < x + width / 2 ? 'ltr' : 'rtl',
    };
  });

async function switchLanguage(page: Page, from: string) {
  const app = visitor(page, from);
  await app.tab('settings');
  await app.press('settings:appLanguage');
  await page.getByRole('radio', { name: languageNames[other[from]] }).click();
}

async function expectRightWayRound(page: Page, language: string, story) {
  const app = visitor(page, language);
  const layout = directionOf(language);
  await app.tab('library');
  expect(await flow(page.getByRole('tab').first(), page.getByRole('tab').last())).toBe(layout);

  await app.open(story.title);
  expect(await flow(app.button('player:skipBack'), app.button('player:skipForward'))).toBe('ltr');
  expect(await flow(app.button('player:close'), app.button('player:more'))).toBe(layout);

  await app.press('reader:title');
  await expect(app.text('reader:preRead')).toHaveCSS('direction', layout);
  const own = directionOf(story.language);
  expect(await flowOfLine(page.getByText(openings[story.language]))).toEqual({ runs: own, alignedFor: own });
  await app.press('actions.back');
  await app.press('player:close');
}

for (const first of ['en', 'ar']) {
  test(`English and Arabic stories keep their direction in an app that starts in ${first}, and after a switch`, async ({
    anotherPhone,
    signUp,
    backend,
  }) => {
    const parent = await signUp({ uiLanguage: first });
    const stories = [];
    for (const language of ['en', 'ar']) {
      const child = await parent.addChild({ name: names[language] });
      const story = await parent.addStory({ language, childIds: [child.id] });
      await backend.query('UPDATE story_paragraphs SET text = $2 WHERE story_id = $1 AND index = 0', [
        story.id,
        openings[language],
      ]);
      stories.push(story);
    }
    const { page, launch } = await anotherPhone({ locale: first });

    await launch(parent);
    for (const story of stories) await expectRightWayRound(page, first, story);
    await switchLanguage(page, first);
    for (const story of stories) await expectRightWayRound(page, other[first], story);
  });
}

test('switching to Arabic keeps the draft, also through the restart that a phone needs', async ({
  page,
  phone,
  parent,
}) => {
  const [english, arabic] = [visitor(page, 'en'), visitor(page, 'ar')];
  await parent.addStory();
  await phone.launch(parent);
  await stepper(page).reachReview({ theme: 'A kitten in the garden' });
  await english.press('actions.close');
  await english.press('create:leave.keep');

  await switchLanguage(page, 'en');
  await arabic.sees('settings:signedInAs');
  await phone.launch();
  await arabic.press('home:create');

  await arabic.sees('create:review.title');
  await expect(arabic.button('create:review.children')).toContainText('Maryam');
  await expect(arabic.button('create:review.values')).toContainText('الصبر');
  await expect(arabic.button('create:review.theme')).toContainText('A kitten in the garden');
  expect(await flow(arabic.button('actions.back'), arabic.button('actions.close'))).toBe('rtl');
});
