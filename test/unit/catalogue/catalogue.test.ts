import { describe, expect, it } from 'vitest';

import {
  breakfastQuestion,
  categories,
  challenges,
  findChallenge,
  findValue,
  values,
} from '@shared/catalogue';
import { languages } from '@shared/enums';
import { foldForSearch } from '@shared/text';

const scripts = { ar: 'Arabic', hi: 'Devanagari', zh: 'Han' };
const foreignLetter = (language) => new RegExp(`(?!\\p{sc=${scripts[language] ?? 'Latin'}})\\p{L}`, 'u');
const repeated = (texts) => texts.filter((text, index) => texts.indexOf(text) !== index);

describe('the catalogue', () => {
  it('has 14 values in each of 12 categories, and 32 challenges', () => {
    const sizes = categories.map(({ id }) => values.filter(({ category }) => category === id).length);
    expect(sizes).toEqual(Array(12).fill(14));
    expect(values).toHaveLength(168);
    expect(challenges).toHaveLength(32);
  });

  it('finds each entry by its readable id', () => {
    for (const value of values) expect(findValue(value.id)).toBe(value);
    for (const challenge of challenges) expect(findChallenge(challenge.id)).toBe(challenge);
    for (const { id } of [...values, ...challenges]) expect(id).toMatch(/^[a-z]+(-[a-z]+)*$/);
  });

  it.each(['', 'Patience', 'constructor', '__proto__'])('finds nothing for the id "%s"', (id) => {
    expect(findValue(id)).toBeUndefined();
    expect(findChallenge(id)).toBeUndefined();
  });

  it('gives the writer a behaviour that can follow a name', () => {
    for (const { behaviour } of [...values, ...challenges]) expect(behaviour).toMatch(/^[a-z].{20,}[a-z]$/);
  });
});

describe.each(languages)('in %s', (language) => {
  it.each(Object.entries({ values, challenges, categories }))(
    'the %s have labels of their own',
    (_, entries) => {
      const labels = entries.map(({ labels }) => labels[language]);
      expect(labels.filter((label) => !label || foreignLetter(language).test(label))).toEqual([]);
      expect(repeated(labels.map(foldForSearch))).toEqual([]);
    },
  );

  it('every value has a breakfast question of its own', () => {
    const questions = values.map(({ id }) => breakfastQuestion({ id: 'story', valueIds: [id] }, language));
    expect(questions.filter((text) => !/[?؟？]$/.test(text) || foreignLetter(language).test(text))).toEqual(
      [],
    );
    expect(repeated(questions)).toEqual([]);
  });
});

describe('a story’s breakfast question', () => {
  const valueIds = ['patience', 'gentleness', 'truthfulness'];
  const about = (valueId, language) => breakfastQuestion({ id: 'story', valueIds: [valueId] }, language);
  const chosenFor = (id, language) =>
    valueIds.find((valueId) => about(valueId, language) === breakfastQuestion({ id, valueIds }, language));
  const storyIds = Array.from({ length: 30 }, (_, index) => `story-${index}`);

  it('may be about any of its values', () => {
    expect(new Set(storyIds.map((id) => chosenFor(id, 'en')))).toEqual(new Set(valueIds));
  });

  it('stays on the same value when the language changes', () => {
    for (const id of storyIds) expect(chosenFor(id, 'ar')).toBe(chosenFor(id, 'en'));
  });

  it('passes over values that this catalogue does not know', () => {
    for (const id of storyIds) {
      expect(breakfastQuestion({ id, valueIds: ['newer', 'patience'] }, 'en')).toBe(about('patience', 'en'));
    }
    expect(about('newer', 'en')).toBeUndefined();
  });
});
