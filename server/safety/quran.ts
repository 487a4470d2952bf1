import chapters from 'quran-json/dist/quran.json' with { type: 'json' };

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

function indexRuns(): Set<string> {
  const runs = new Set<string>();
  for (const { verses } of chapters) {
    const verseWords = verses.map(({ text }) => skeleton(plainSpelling(text)).split(' ').filter(Boolean));
    for (const verse of verseWords) if (verse.length < RUN_WORDS) runs.add(verse.join(' '));
    const words = verseWords.flat();
    for (let at = 0; at + RUN_WORDS <= words.length; at += 1)
      runs.add(words.slice(at, at + RUN_WORDS).join(' '));
  }
  return runs;
}

const RUNS = indexRuns();

/** Whether the text holds Arabic Quran text beyond the everyday phrases, which are excused. */
export function quotesQuran({ words, isExcused }: Matches): boolean {
  const arabic = words
    .map(({ plain }, position) => ({ letters: skeleton(plain), excused: isExcused(position) }))
    .filter(({ letters }) => letters);

  return arabic.some((_, at) => {
    let run = '';
    let unexcused = 0;
    for (const { letters, excused } of arabic.slice(at, at + RUN_WORDS)) {
      run = run ? `${run} ${letters}` : letters;
      if (!excused) unexcused += 1;
      if (unexcused < SHORTEST_VERSE_WORDS || !RUNS.has(run)) continue;
      if (run.replaceAll(' ', '').length >= FEWEST_LETTERS) return true;
    }
    return false;
  });
}
