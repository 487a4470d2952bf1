import { languageNames } from '@/lib/i18n/languages';

import { settleIn } from '../household';

export async function creating({ page, phone, backend, storyteller, parent, language, stop, ...app }) {
  const { press, field, dismiss, setNetwork } = app;
  const tick = (index: number) => page.getByRole('checkbox').nth(index).click();
  await parent.buy('pack_5');
  await settleIn(backend, parent, language);
  await phone.launch(parent);
  await stop('home-tonight', 'home:tonight.title');

  await press('home:create');
  await tick(1);
  await tick(0);
  await stop('children');
  await press('actions.next');
  await stop('values', 'create:values.title');
  for (const index of [0, 1, 2, 3]) await tick(index);
  await stop('values-limit', 'create:values.limit');
  await page.getByRole('searchbox').fill('xyzxyz');
  await stop('values-no-match', 'create:values.noMatch');
  await press('actions.next');
  await stop('challenge', 'create:challenge.title');
  await page.getByRole('radio').nth(1).click();
  await press('actions.next');
  await stop('theme', 'create:theme.title');
  await field('create:theme.label').fill('www.example.com');
  await stop('theme-warning', 'errors:problems.contact');
  await press('actions.next');
  // The test storyteller writes in these two languages only.
  await page.getByRole('radio', { name: languageNames[language === 'ar' ? 'ar' : 'en'] }).click();
  await stop('voice');
  await press('actions.next');
  await stop('review', 'create:review.title');
  await press('actions.close');
  await stop('leaving', 'create:leave.keep');
  await dismiss();
  await press('create:review.create');
  await stop('review-refused', 'create:review.change');
  await press('create:review.change');
  await field('create:theme.label').clear();
  await press('actions.next');

  await storyteller.set({ fail: 'writing' });
  await press('create:review.create');
  await stop('failed', 'create:generating.failedHint');
  await storyteller.set({ hang: 'writing', afterParagraphs: 1 });
  await press('actions.retry');
  await page.getByText(language === 'ar' ? 'بسم الله' : 'Bismillah').waitFor();
  await stop('writing', 'create:generating.writing');
  await storyteller.set({ hang: 'narration' });
  await stop('narrating', 'create:generating.narrating');
  await setNetwork('down');
  await stop('writing-offline', 'create:generating.offlineHint');
  await parent.delete(`/stories/${(await parent.get('/stories')).body.items[0].id}`);
  await setNetwork('up');
  await stop('deleted', 'create:generating.goneHint');
}
