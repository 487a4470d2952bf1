import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { seededRandom } from '@shared/random';

import { wordsOf } from '../src/words';
import { sentencesOf, typeset } from '../src/writing/sentences';
import { writeStory } from '../src/writing/write-story';
import { briefFor, child, collect } from './support/briefs';

const random = seededRandom('prose');
const word = () =>
  Array.from({ length: 3 }, () => random.pick([...'bdkmnrt']) + random.pick([...'aiou'])).join('');
const sentence = (words = 8) =>
  ` ${Array.from({ length: words }, word)
    .join(' ')
    .replace(/^./, (first) => first.toUpperCase())}.`;

/** Writes with a scripted model, which gives `title` for the title and what `next` returns for anything else. */
async function write(next, { brief = {}, title = ' Paper Boat', accepts = () => true } = {}) {
  async function* complete({ turns }) {
    yield* turns.length === 1 ? [title] : next();
  }
  const [first, ...rest] = await collect(
    writeStory(briefFor(brief), { complete, accepts, random, takesRequests: true }),
  );
  return { title: first.text, text: rest.map(({ text }) => text).join('\n') };
}

const fluent = () => Array.from({ length: 20 }, () => sentence());

it('keeps near the shortest allowed length, however much the model says at a time', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 30 }),
      fc.integer({ min: 4, max: 25 }),
      fc.integer({ min: 1, max: 4 }),
      async (sentences, words, children) => {
        const brief = {
          children: ['Aya', 'Huda', 'Noor', 'Iman'].slice(0, children).map((name) => child(name)),
        };
        const { text } = await write(() => Array.from({ length: sentences }, () => sentence(words)), {
          brief,
        });
        expect(wordsOf(text).length).toBeGreaterThanOrEqual(520);
        expect(wordsOf(text).length).toBeLessThanOrEqual(620);
      },
    ),
    { seed: 7, numRuns: 30 },
  );
});

it.each([
  ['the server refuses', ' A wolf came by.', 'wolf'],
  ['has digits', ' There were 12 pears.', '12'],
  ['has markup', ' It was **very** tall.', '*'],
  ['has an emoji', ' She smiled 😊 all day.', '😊'],
  ['slips into another script', ' She saw a 小猫 there.', '小猫'],
  ['speaks for Allah', ' Allah says that pears are best.', 'Allah says'],
  ['invents a relative', ' She ran to Uncle Bob.', 'Bob'],
])('writes again only the sentence that %s', async (_, bad, mark) => {
  const good = [];
  const { text } = await write(() => [good[good.push(sentence(14)) - 1], bad, sentence()], {
    accepts: (draft) => !draft.includes('wolf'),
  });
  expect(text).not.toContain(mark);
  for (const kept of good) expect(text).toContain(kept);
});

it('keeps a name in another script, and one that the theme gives', async () => {
  const brief = { children: [child('مريم')], theme: 'our cat Misty' };
  const { text } = await write(
    () => [' saw that مريم was stroking Misty.', ...fluent()].slice(random.int(0, 1)),
    { brief },
  );
  expect(text).toContain('مريم was stroking Misty');
});

it('does not tell the same sentence twice', async () => {
  const { text } = await write(() => [sentence(14), ' The robot was very happy today.']);
  expect(text.match(/robot was very happy/g)).toHaveLength(1);
});

it('gives up on a model that writes nothing usable', async () => {
  await expect(write(() => ['###'])).rejects.toThrow(/nothing usable/);
});

describe('the title', () => {
  it('ends where the model runs on', async () => {
    expect((await write(fluent, { title: ' Paper Boat" is a tale of' })).title).toBe(
      'Maryam and the Paper Boat',
    );
  });

  it('is never one that the family had lately', async () => {
    const { title } = await write(fluent, { brief: { recentTitles: ['maryam and the paper boat'] } });
    expect(title).toContain('Maryam');
    expect(title).not.toContain('Paper Boat');
  });
});

describe('sentences', () => {
  it.each([
    [[' “Look! A boat. It floats!” said Aya.', ' It was red.'], ' And then'],
    [[' « Viens ! » dit-elle.', ' « Oui. »', ' Il rit.'], ' « Et'],
    [[' هل نذهب؟', ' قالت: «نعم. هيا.»', ' ثم نامت.'], ''],
    [['她说：“好。走吧！”', '月亮出来了。'], '然后'],
    [[' Er nickte.'], ' „So ist es. „Ja, so ist es. Dann'],
    [[' चाँद निकला।', ' सब सो गए।'], ''],
  ])('are whole however the text arrives: %j', async (whole, tail) => {
    const text = whole.join('') + tail;
    for (const size of [1, 2, 5, 500]) {
      expect(await collect(sentencesOf(text.match(new RegExp(`.{1,${size}}`, 'g'))))).toEqual(whole);
    }
  });

  it('get the language’s own quotation marks', () => {
    expect(typeset('„Ja“, sagte er. "Gut."', ['„', '“'])).toBe('„Ja“, sagte er. „Gut.“');
    expect(typeset('"Oui", dit-il. « Bien. »', ['« ', ' »'])).toBe('« Oui », dit-il. « Bien. »');
  });
});
