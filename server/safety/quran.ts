import chapters from 'quran-json/dist/quran.json' with { type: 'json' };

import { addTo } from './add-to';
import type { Matches } from './matcher';
import { plainSpelling } from './words';

/** Five words in a row are a quotation. Shorter runs are also ordinary Arabic, unless they are a whole verse. */
const RUN_WORDS = 5;
const SHORTEST_VERSE_WORDS = 3;
const FEWEST_LETTERS = 9;

/** Uthmani and ordinary spelling differ in long vowels, hamza and doubled letters, and agree on the rest. */
function skeleton(plain: string): string {
  return plain.replace(/[^ب-غف-ه ]/g, '').replace(/(\S)\1/g, '$1');
}

/** Each run's first two words, and the ways in which the Quran goes on from them. */
function indexRuns(): Map<string, string[][]> {
  const runs = new Map<string, string[][]>();
  function add(run: string[]) {
    if (run.length < SHORTEST_VERSE_WORDS || run.join('').length < FEWEST_LETTERS) return;
    addTo(runs, run.slice(0, 2).join(' '), run);
  }

  for (const { verses } of chapters) {
    const verseWords = verses.map(({ text }) => skeleton(plainSpelling(text)).split(' ').filter(Boolean));
    for (const verse of verseWords) if (verse.length < RUN_WORDS) add(verse);
    const words = verseWords.flat();
    for (let at = 0; at + RUN_WORDS <= words.length; at += 1) add(words.slice(at, at + RUN_WORDS));
  }
  return runs;
}

const RUNS = indexRuns();

/** Whether the text holds Arabic Quran text beyond the everyday phrases, which are excused. */
export function quotesQuran({ words, isExcused }: Matches): boolean {
  const arabic = words
    .map(({ plain }, position) => ({ letters: skeleton(plain), excused: isExcused(position) }))
    .filter(({ letters }) => letters);

  return arabic.some(({ letters }, at) =>
    RUNS.get(`${letters} ${arabic[at + 1]?.letters}`)?.some(
      (run) =>
        run.every((word, offset) => word === arabic[at + offset]?.letters) &&
        arabic.slice(at, at + run.length).filter(({ excused }) => !excused).length >= SHORTEST_VERSE_WORDS,
    ),
  );
}
