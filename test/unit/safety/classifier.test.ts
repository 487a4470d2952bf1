import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { briefFor } from '@/bench/safety/cases';
import { examplesOf } from '@/scripts/classifier/examples';
import { fit, tellingness } from '@/scripts/classifier/fit';
import { checkInput } from '@/server/safety/input-check';
import { checkPassage } from '@/server/safety/output-check';

const passage = (text) => checkPassage(text, briefFor('en', ['Yusuf']));

const COSY = [
  'Yusuf and Mama sat in the warm kitchen.',
  'She hugged him softly and they laughed together.',
  'The kettle hummed on the stove.',
  'Outside, the first stars were coming out.',
  'Baba smiled and poured the milk.',
  'The kitten yawned in her basket.',
  'It had been a lovely day.',
];

it('passes cosy sentences in any order and number', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(COSY), (cosy) => passage(cosy.join(' ')) === null),
    { seed: 6 },
  );
});

it.each([
  ['frightening', 'A terrifying monster jumped out and he screamed in terror.'],
  ['frightening', 'Something cold gripped his ankle and dragged him under the bed.'],
  ['violence', 'He stabbed the man with a knife.'],
  ['shaming', '"Why can you not be like your sister, you useless boy?" said Baba.'],
])('finds %s wherever cosy sentences hide it: %s', (fault, sentence) => {
  fc.assert(
    fc.property(fc.shuffledSubarray(COSY), fc.nat(COSY.length), (cosy, at) => {
      expect(passage(cosy.toSpliced(at, 0, sentence).join(' '))).toBe(fault);
    }),
    { seed: 6 },
  );
});

it('judges a theme the same whatever the child is called', () => {
  for (const name of ['Musa', 'Saif', 'Jihad', 'Ayah', 'Yasin', 'Hunter']) {
    const text = `${name} learns to share at the beach`;
    expect(checkInput({ field: 'theme', text, childNames: [name] })).toBeNull();
  }
});

describe('training', () => {
  it('learns the one feature that tells two sides apart, among any noise', () => {
    const noise = fc.array(fc.uniqueArray(fc.integer({ min: 2, max: 19 })), { minLength: 60, maxLength: 80 });
    fc.assert(
      fc.property(noise, (rows) => {
        const [forbidden, good] = [[0, 1], [0]].map((own) =>
          rows.map((row) => Int32Array.of(...own, ...row)),
        );
        const weights = fit(forbidden, good, tellingness(forbidden, good, 20).with(0, 1));
        const isRefused = (row) => [...row].reduce((score, feature) => score + weights[feature], 0) > 0;
        expect([forbidden.every(isRefused), good.some(isRefused)]).toEqual([true, false]);
      }),
      { seed: 6, numRuns: 20 },
    );
  });

  it('teaches the unmarked part of a forbidden paragraph as gentle', () => {
    const { variants, features } = examplesOf([
      { language: 'en', children: [], reason: 'frightening', text: 'The lamb slept. ⟦A ghoul shrieked.⟧' },
    ]);
    const faultsWith = (word) =>
      variants.filter(({ row }) => row.includes(features.indexOf(`<${word}>`))).map(({ fault }) => fault);
    expect([faultsWith('lamb'), faultsWith('ghoul')]).toEqual([[null], ['frightening']]);
  });
});
