import { addTale, households, settleIn } from '../household';

export async function firstNight({ phone, parent, language, press, pick, tab, field, dismiss, stop }) {
  await phone.launch(parent);
  await stop('home-empty', 'home:empty.needsChild');
  await tab('library');
  await stop('library-empty', 'library:empty.message');
  await tab('children');
  await stop('children-empty', 'children:empty.message');

  await press('children:add');
  await stop('child-form', 'children:form.boy');
  await press('actions.save');
  await stop('child-form-mistakes', 'children:form.genderNeeded');
  await pick('children:form.boy');
  await field('children:form.age').fill('11');
  await field('children:form.name').fill(households[language].names[0]);
  await press('actions.back');
  await stop('child-form-leaving', 'children:discard.message');
  await dismiss('children:discard.cancel');
  await stop('child-form-filled');
}

export async function library({ page, phone, backend, storyteller, parent, language, stop, ...app }) {
  const { press, pick, open, tab, dismiss } = app;
  await parent.buy('pack_10');
  const { children, story } = await settleIn(backend, parent, language);
  await addTale(backend, parent, { language, children: [children[1]], valueIds: ['hope'] });
  await parent.addStory({ childIds: [children[2].id], language: language === 'ar' ? 'en' : 'ar' });
  await storyteller.set({ fail: 'writing' });
  await parent.addStory({ childIds: [children[1].id] });
  await storyteller.set({ hang: 'writing' });
  await parent.startStory({ childIds: [children[3].id] });
  await parent.put(`/stories/${story.id}/progress`, { positionSec: 25 });

  await phone.launch(parent);
  await stop('home', 'home:continue.title');
  await tab('library');
  await stop('library', 'library:story.failed');
  await pick('library:favourites', 'checkbox');
  await stop('no-favourites', 'library:noFavourites.title');
  await pick('library:favourites', 'checkbox');
  await page.getByRole('searchbox').fill('xyz');
  await stop('no-match', 'library:noMatch.title');
  await press('actions.clear');

  await press('library:story.options');
  await stop('story-options', 'library:actions.delete');
  await press('library:actions.delete');
  await stop('delete-story', 'library:delete.title');
  await dismiss('actions.cancel');

  await tab('children');
  await stop('children', 'children:add');
  await open(children[0].name);
  await press('children:delete.action');
  await stop('delete-child', 'children:delete.message');
}
