import { expect, test } from './support/fixtures';

const controls = (page) => ({
  button: (name) => page.getByRole('button', { name, exact: true }),
  field: (name) => page.getByRole('textbox', { name }),
});

async function openChildren(phone, parent) {
  await phone.launch(parent);
  await phone.page.getByRole('tab', { name: 'Children' }).click();
  return controls(phone.page);
}

test('each mistake is named beside its field, and nothing typed is lost', async ({ page, phone, parent }) => {
  const { button, field } = await openChildren(phone, parent);
  await button('Add a child').click();
  await button('Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Please fill this in.',
    'Enter a number from 1 to 14.',
    'Please choose boy or girl.',
  ]);

  await field('Name').fill('  Yusuf ');
  await field('Age').fill('４');
  await page.getByRole('radio', { name: 'Boy' }).click();
  await field('What makes them special').fill('Call us on +1 415 555 0132');
  await button('Save').click();
  await expect(page.getByRole('alert')).toContainText('phone numbers');
  await expect(field('What makes them special')).toBeFocused();

  await button('Back').click();
  await button('Keep editing').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await field('What makes them special').fill('Loves snails');
  await button('Save').dblclick();
  await expect(button('Yusuf 4 years old Loves snails')).toBeVisible();
  expect((await parent.get('/children')).body.items).toMatchObject([
    { name: 'Yusuf', age: 4, gender: 'boy' },
  ]);
});

test('an edit is saved, or dropped only after a question', async ({ page, phone, parent }) => {
  await parent.addChild();
  const { button, field } = await openChildren(phone, parent);
  await button('Maryam 6 years old').click();
  await field('Age').fill('9');
  await button('Back').click();
  await expect(page.getByRole('dialog')).toContainText('Leave without saving?');
  await button('Leave').click();

  await button('Maryam 6 years old').click();
  await field('Age').fill('7');
  await button('Save').click();
  await expect(button('Maryam 7 years old')).toBeVisible();
});

test('deleting a profile keeps its stories', async ({ page, phone, parent }) => {
  const story = await parent.addStory();
  const { button } = await openChildren(phone, parent);
  await button('Maryam 6 years old').click();
  await button('Delete profile').click();
  await button('Delete').click();
  await expect(page.getByRole('heading', { name: 'Who are the stories for?' })).toBeVisible();

  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(button(`Play ${story.title}`)).toBeVisible();
});

test('a name said right is heard for free, narrated, and never shown', async ({
  page,
  phone,
  parent,
  storyteller,
}) => {
  await parent.addChild({ name: 'Ruqayyah' });
  const { button, field } = await openChildren(phone, parent);
  const spoken = async () => (await storyteller.calls()).passages.map(({ text }) => text);
  await button('Ruqayyah 6 years old').click();

  await field('Say it like').fill('fuck');
  await button('Hear it').click();
  await expect(page.getByRole('alert')).toContainText('rude words');

  await field('Say it like').fill('Roo-kai-ya');
  const played = page.evaluate(
    () => new Promise((heard) => document.addEventListener('playing', () => heard(true), true)),
  );
  await button('Hear it').click();
  await played;
  expect((await spoken()).at(-1)).toContain('Roo-kai-ya');
  expect(await parent.balance()).toBe(3);

  await button('Save').click();
  await expect(button('Ruqayyah 6 years old')).toBeVisible();
  const story = await parent.addStory();
  expect(await spoken()).toContainEqual(expect.stringContaining('Roo-kai-ya and the Garden Lantern'));
  expect((await spoken()).join()).not.toContain('Ruqayyah');
  expect(story.text).toContain('Ruqayyah');
  expect(JSON.stringify(story)).not.toContain('Roo-kai-ya');
});
