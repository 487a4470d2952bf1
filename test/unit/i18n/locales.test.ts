import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { i18n } from '@/lib/i18n/i18n';
import { languages } from '@shared/enums';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const folderOf = (language) => path.join(__dirname, '../../../data/locales', language);

const flatten = (tree, prefix) =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

/** Every sentence of a language, the server's included, by "namespace:key". */
function wordsOf(language): Record<string, string> {
  const files = readdirSync(folderOf(language)).filter((file) => file.endsWith('.json'));
  const read = (file) => JSON.parse(readFileSync(path.join(folderOf(language), file), 'utf8'));
  return Object.fromEntries(files.flatMap((file) => flatten(read(file), file.replace('.json', ':'))));
}

const placeholdersIn = (text) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
const english = wordsOf('en');

describe.each(languages)('the words in %s', (language) => {
  const rules = new Intl.PluralRules(language);
  const forms = rules.resolvedOptions().pluralCategories;
  const countsIn = (form) =>
    Array.from({ length: 200 }, (_, count) => count).filter((count) => rules.select(count) === form);

  it('has each English key, in exactly its own plural forms', () => {
    const wanted = Object.keys(english).flatMap((key) =>
      PLURAL_SUFFIX.test(key) ? forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)) : key,
    );
    expect(Object.keys(wordsOf(language)).sort()).toEqual([...new Set(wanted)].sort());
  });

  it('keeps every placeholder, and leaves nothing blank', () => {
    for (const [key, text] of Object.entries(wordsOf(language))) {
      const form = PLURAL_SUFFIX.exec(key)?.[1];
      // A form that stands for one number may spell it out, as Arabic's dual does.
      const needed = (name) => !(name === '{{count}}' && form && countsIn(form).length === 1);
      const source = english[key.replace(PLURAL_SUFFIX, '_other')] ?? '';
      expect.soft(placeholdersIn(text).filter(needed), key).toEqual(placeholdersIn(source).filter(needed));
      expect.soft(text.trim(), key).not.toBe('');
    }
  });

  it('is what the app shows, in the right form for any count', () => {
    const words = wordsOf(language);
    for (const count of [0, 1, 2, 3, 11, 100]) {
      const expected = words[`common:credits_${rules.select(count)}`].replace('{{count}}', String(count));
      expect(i18n.t('credits', { count, lng: language })).toBe(expected);
    }
  });
});

it.each(languages.filter((language) => language !== 'en'))(
  'leaves no sentence in English in %s',
  (language) => {
    const isSentence = (text) => (text.replace(/\{\{.*?\}\}/g, '').match(/[a-z]+/gi)?.length ?? 0) >= 3;
    expect(
      Object.entries(wordsOf(language)).filter(([key, text]) => isSentence(text) && text === english[key]),
    ).toEqual([]);
  },
);

it.each(['$t(common:appName)', '{{names}}', '<b>Tom & "Jo"</b>', "$& $' $$"])(
  'shows the name %s as it was typed',
  (names) => {
    expect(i18n.t('library:story.untitled', { names })).toBe(`A story for ${names}`);
  },
);
