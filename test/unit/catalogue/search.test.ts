import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { categories, searchValues, values } from '@shared/catalogue';
import { languages } from '@shared/enums';

const found = (...query) => searchValues(...query).map(({ id }) => id);

describe('searching the values', () => {
  it.each(languages)('finds Patience by "sabr" in %s', (language) => {
    expect(found('sabr', language)).toEqual(['patience']);
  });

  it.each([
    ['  PATIENCE ', 'en', 'patience'],
    ['promises keeping', 'en', 'keeping-promises'],
    ['qana’ah', 'en', 'contentment'],
    ['qanaah', 'en', 'contentment'],
    ['birr al walidayn', 'en', 'kindness-to-parents'],
    ['الصَّبْر', 'ar', 'patience'],
    ['امانه', 'ar', 'trustworthiness'],
    ['generosite', 'fr', 'generosity'],
    ["l'eau", 'fr', 'saving-water'],
    ['valentia', 'es', 'courage'],
    ['gratidao', 'pt', 'thankfulness'],
    ['grosszugigkeit', 'de', 'generosity'],
    ['माफ करना', 'hi', 'forgiving'],
    ['承诺', 'zh', 'keeping-promises'],
    ['ｓａｂｒ', 'zh', 'patience'],
  ])('takes "%s" in %s as people type it', (query, language, id) => {
    expect(found(query, language)[0]).toBe(id);
  });

  it.each(languages)('puts each value first for its own label in %s', (language) => {
    for (const { id, labels } of values) expect(found(labels[language], language)[0]).toBe(id);
  });

  it('puts the start of a word before the middle of one', () => {
    expect(found('mut', 'de')).toEqual(['courage', 'encouraging-others', 'perseverance', 'gentleness']);
  });

  it('offers a category’s values for its name, after the values that have the word themselves', () => {
    expect(found('honesty', 'en')).toEqual(found('', 'en', 'honesty'));
    const kindness = found('kindness', 'en');
    expect(kindness.indexOf('mercy')).toBeGreaterThan(kindness.indexOf('kindness-to-animals'));
  });

  it('lists everything for a blank query, and nothing for an unknown word', () => {
    expect(searchValues('  ', 'en')).toEqual(values);
    expect(found('zebra', 'en')).toEqual([]);
    expect(found('.*', 'en')).toEqual([]);
  });

  it('narrows any query to a category without reordering it', () => {
    const query = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z ]{0,3}$/));
    fc.assert(
      fc.property(
        query,
        fc.constantFrom(...languages),
        fc.constantFrom(...categories),
        (text, language, { id }) => {
          expect(searchValues(text, language, id)).toEqual(
            searchValues(text, language).filter(({ category }) => category === id),
          );
        },
      ),
      { seed: 1 },
    );
  });
});
