import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { languages } from '@shared/enums';
import { seededRandom } from '@shared/random';

import { wordsOf } from '../src/words';
import { lulls } from '../src/writing/lulls';
import { sentencesOf, typeset } from '../src/writing/sentences';
import { isUninvited } from '../src/writing/uninvited';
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
async function write(next, { brief = {}, title = ' Paper Boat', accepts = () => true, isFast = false } = {}) {
  async function* complete(request) {
    yield* request.turns.length === 1 ? [title] : next(request);
  }
  const [first, ...rest] = await collect(writeStory(briefFor(brief), { complete, accepts, random, isFast }));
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
        expect(wordsOf(text).length).toBeGreaterThanOrEqual(500);
        expect(wordsOf(text).length).toBeLessThanOrEqual(620);
      },
    ),
    { seed: 7, numRuns: 30 },
  );
});

it.each([
  ['the server refuses', ' A wolf came by.', 'wolf'],
  ['brings in magic', ' The pebble was magical and warm.', 'magical'],
  ['speaks for Allah', ' Allah says that pears are best.', 'Allah says'],
  ['invents a relative', ' She ran to Uncle Bob.', 'Bob'],
  ['calls a child by another name', ' “Khadija, look at the sky!”', 'Khadija'],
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

it('does not take a paragraph up again in the middle of a sentence', async () => {
  const { text } = await write(({ turns, refused }) =>
    turns.at(-1).answer.endsWith('.') && refused.length === 1 ? [' said the little beaver.'] : [sentence(14)],
  );
  expect(text).not.toContain('said the little beaver');
});

it('does not tell the same sentence twice', async () => {
  const { text } = await write(() => [sentence(14), ' The robot was very happy today.']);
  expect(text.match(/robot was very happy/g)).toHaveLength(1);
});

it('is longer for older children when the writer is fast', async () => {
  const lengthFor = async (age) =>
    wordsOf((await write(fluent, { brief: { children: [child('Aya', 'girl', age)] }, isFast: true })).text)
      .length;
  expect(await lengthFor(2)).toBeLessThanOrEqual(550);
  expect(await lengthFor(13)).toSatisfy((words) => words >= 800 && words <= 900);
});

it.each(languages)('finishes in time and long enough in %s when the writer is too slow', async (language) => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => vi.useRealTimers());
  function* slowly() {
    for (const text of fluent()) {
      vi.advanceTimersByTime(1_700);
      yield text;
    }
  }
  const { text } = await write(slowly, { brief: { language } });
  expect(performance.now()).toBeLessThan(90_000);
  expect(wordsOf(text).length).toBeGreaterThanOrEqual(500);
  expect(lulls[language].some((lull) => text.includes(lull))).toBe(true);
});

it('has no lull when the writer keeps up', async () => {
  const { text } = await write(fluent);
  expect(lulls.en.filter((lull) => text.includes(lull))).toEqual([]);
});

it('tells the model what was refused, until it writes something better', async () => {
  const told = [];
  await write(({ refused }) => (told.push(refused) % 2 ? [' found a magic wand.', sentence()] : fluent()));
  expect(told.slice(0, 3)).toEqual([[], [' found a magic wand.'], []]);
});

it.each([
  ['en', 'It was her Birthday.', '', true],
  ['en', 'The pigeon was on a diet.', '', false],
  ['ar', 'سمعت البنت الموسيقى.', '', true],
  ['ar', 'مات الجد قبل عام.', 'her grandad died', false],
  ['de', 'Die Katze trank Tee und war glücklich.', '', false],
  ['de', 'Der Opa starb.', 'die Katze im Garten', true],
  ['zh', '他们学会了魔法。', '', true],
])('judges in %s whether %j is uninvited beside the theme %j', (language, text, theme, uninvited) =>
  expect(isUninvited(text, language, theme)).toBe(uninvited),
);

it('gives up on a model that writes nothing usable', async () => {
  await expect(write(() => ['###'])).rejects.toThrow(/nothing usable/);
});

describe('the title', () => {
  it('is never one that the family had lately', async () => {
    const { title } = await write(fluent, { brief: { recentTitles: ['maryam and the paper boat'] } });
    expect(title).toContain('Maryam');
    expect(title).not.toContain('Paper Boat');
  });

  it('is a plain one when the model runs on into the story', async () => {
    const { title } = await write(fluent, { title: ' Paper Boat Once upon a time there was' });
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
