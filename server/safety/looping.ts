import type { Language } from '@shared/enums';

import type { Word } from './words';

/** A toddler's refrain comes back often, so only a text that is mostly repeats counts as a loop. */
const MOST_REPEATED = { story: 0.4, passage: 0.6 };

/** Longer than any refrain: a stretch like this, said twice, is a paragraph that came round again. */
const LONGEST_REFRAIN_RUNS = 8;

const runLength = (language: Language) => (language === 'zh' ? 10 : 6);

export function isLooping(words: Word[], language: Language, scope: keyof typeof MOST_REPEATED): boolean {
  const length = runLength(language);
  if (words.length < length * 4) return false;

  const plain = words.map((word) => word.plain);
  const seen = new Set<string>();
  const repeated = new Uint8Array(words.length);
  let streak = 0;
  for (let at = 0; at + length <= words.length; at += 1) {
    const run = plain.slice(at, at + length).join(' ');
    streak = seen.has(run) ? streak + 1 : 0;
    if (streak > 0) repeated.fill(1, at, at + length);
    if (streak > length * LONGEST_REFRAIN_RUNS) return true;
    seen.add(run);
  }
  return repeated.reduce((sum, flag) => sum + flag, 0) > words.length * MOST_REPEATED[scope];
}
