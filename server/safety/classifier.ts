import rows from '@/data/safety/weights.json';

import { fragmentsOf, lengthOf, type Reading, sentencesOf } from './features';
import { perWord } from './per-word';

/** In the order of the columns of weights.json. */
export const kinds = [
  'profanity',
  'sexual',
  'violence',
  'scripture',
  'sacred_figure',
  'frightening',
  'shaming',
] as const;
export type Kind = (typeof kinds)[number];

/**
 * A text is refused above these scores, and less will do when a vocabulary suspects the same.
 * A sentence that is blunt by itself is refused whatever surrounds it.
 * Training aims at 1000 for a forbidden text and -1000 for a good one.
 */
const BAR = { input: 0, story: 200, suspected: -600, blunt: 500 };
/** A longer text gathers more stray evidence. */
const DOUBT = { perWord: 16, words: 40 };
const SURROUNDING_SENTENCES = 5;

const rowNumbers = new Map<string | undefined, number>();
const weights = new Int16Array(rows.length * kinds.length);
rows.forEach((row, number) => {
  const [feature, ...columns] = row.split('|');
  rowNumbers.set(feature, number);
  weights.set(columns.map(Number), number * kinds.length);
});

const rowsOf = (features: string[]) =>
  features.map((feature) => rowNumbers.get(feature)).filter((row) => row !== undefined);

const rowsOfWord = perWord(String, (word: string) => rowsOf(fragmentsOf(word)));

/** Each kind's score for a run of sentences, in which a feature counts once. */
function scoresOf(sentences: { rows: number[]; words: number }[]): number[] {
  const distinct = new Set<number>();
  for (const { rows } of sentences) for (const row of rows) distinct.add(row);
  const doubt = DOUBT.perWord * Math.min(lengthOf(sentences), DOUBT.words);
  return kinds.map((_, column) => {
    let score = -doubt;
    for (const row of distinct) score += weights[row * kinds.length + column] ?? 0;
    return score;
  });
}

/**
 * The kind that a linear model finds most clearly, or null. Each two sentences count as much as they do with
 * their surroundings, so that cosy words cannot hide a fault, while an apology still softens a quarrel.
 */
export function classify<Wanted extends Kind>(
  reading: Reading,
  wanted: readonly Wanted[],
  isSuspected: (kind: Wanted) => boolean,
): Wanted | null {
  const sentences = sentencesOf(reading).map(({ spellings, features, words }) => ({
    rows: rowsOf(features).concat(...spellings.map(rowsOfWord)),
    words,
  }));
  const surroundings = Array.from(
    { length: Math.max(1, sentences.length - SURROUNDING_SENTENCES + 1) },
    (_, from) => scoresOf(sentences.slice(from, from + SURROUNDING_SENTENCES)),
  );
  const scores = sentences.map((_, at) => {
    const wider = surroundings[Math.max(0, at - 1)] ?? surroundings.at(-1) ?? [];
    return scoresOf(sentences.slice(at, at + 2)).map((score, column) => (score + (wider[column] ?? 0)) / 2);
  });
  const alone = sentences.map((sentence) => scoresOf([sentence]));
  const usualBar = reading.place === 'story' ? BAR.story : BAR.input;

  let clearest: { kind: Wanted | null; excess: number } = { kind: null, excess: 0 };
  for (const kind of wanted) {
    const worstOf = (runs: number[][]) => Math.max(...runs.map((run) => run[kinds.indexOf(kind)] ?? 0));
    const bar = isSuspected(kind) ? BAR.suspected : usualBar;
    const excess = Math.max(worstOf(scores) - bar, worstOf(alone) - BAR.blunt);
    if (excess > clearest.excess) clearest = { kind, excess };
  }
  return clearest.kind;
}
