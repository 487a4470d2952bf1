import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createMatcher } from '@/server/safety/matcher';
import { compileVocabulary } from '@/server/safety/notation';
import { splitWords } from '@/server/safety/words';

function matchesOf(entry, text, applies = () => true) {
  const grammar = compileVocabulary({
    test: { list: [entry], pet: ['cat, guinea pig'], pair: ['salt & pepper'] },
  });
  return createMatcher(grammar)(splitWords(text), applies);
}

describe('the vocabulary notation', () => {
  it.each([
    ['cat', 'A CAT!', 'concatenate'],
    ['café', 'cafe', 'caffe'],
    ['red apple', 'a red, apple', 'red. Apple'],
    ['walk(s/ed)', 'she walked', 'walking'],
    ['(un)tie(d)', 'untied', 'retied'],
    ['walk*', 'walkway', 'sidewalk'],
    ['*walk', 'sidewalk', 'walkway'],
    ['*walk*', 'sidewalks', 'wall'],
    ['red/dark-green apple', 'dark green apple', 'green apple'],
    ['feed [the] cat', 'feed cat', 'feed a cat'],
    ['feed .. cat', 'feed the old grey cat', 'feed the very old grey cat'],
    ['feed .. [the] cat', 'feed an old cat', 'cat feed'],
    ['my <pet>', 'my guinea pig', 'my pig'],
    ['<pair>', 'pepper and salt', 'salt'],
    ['cat & hat', 'a hat on a cat', 'A hat. A cat.'],
    ['cat + hat', 'A hat. A cat.', 'A cat. A cat.'],
    ['cat ! toy', 'A cat. A toy.', 'a toy cat'],
    ['=año', 'AÑO nuevo', 'ano'],
    ['=AS', 'Nuh (a.s.)', 'NUH AS A PILOT'],
    ['flat #', 'flat ١٢', 'flat tyre'],
    ["l'ange", 'L’ange', 'lange'],
    ['quran', "Qur'an", 'qur an'],
    ['قمر', 'وَبِالقَمَر', 'قمرية'],
    ['月亮', '看月 亮吧', '五月，亮了'],
  ])('finds %s in "%s" and not in "%s"', (entry, fitting, other) => {
    expect(matchesOf(entry, fitting).has('list')).toBe(true);
    expect(matchesOf(entry, other).has('list')).toBe(false);
  });

  it('leaves an ambiguous entry out when its language does not apply', () => {
    expect(matchesOf('~gift, poison', 'gift poison', ({ ambiguous }) => !ambiguous).find('list')).toEqual([
      { first: 1, last: 1 },
    ]);
  });

  it('excuses one occurrence without excusing the next', () => {
    const matches = matchesOf('pig', 'a guinea pig and a pig');
    matches.excuse(matches.find('pet'));
    expect(matches.find('list')).toEqual([{ first: 5, last: 5 }]);
  });

  it('names a mistake in a vocabulary file', () => {
    expect(() => matchesOf('<pets>', '')).toThrow('"pets"');
    expect(() => matchesOf('ca[rt]s?', '')).toThrow('in the test vocabulary');
  });

  it('finds a phrase with a gap exactly where a plain search does', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom('sun', 'moon', 'star'), { maxLength: 30 }), (words) => {
        const expected = words.flatMap((word, last) =>
          [1, 2, 3, 4]
            .filter((back) => word === 'moon' && words[last - back] === 'sun')
            .map((back) => ({ first: last - back, last })),
        );
        expect(matchesOf('sun .. moon', words.join(' ')).find('list')).toEqual(expected);
      }),
      { seed: 6 },
    );
  });
});
