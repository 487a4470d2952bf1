import type { Language } from '@shared/enums';

import { CHINESE_CHARACTERS_PER_WORD, type Word } from './words';

/**
 * The share of a text that may lie in runs of words already said. Short runs catch a story that
 * circles with small changes. One paragraph is judged leniently, since it may be all refrain.
 */
const REPEATS = { story: { runWords: 3, share: 0.42 }, passage: { runWords: 6, share: 0.6 } };

/** Longer than any refrain: a stretch like this, said twice, is a paragraph that came round again. */
const LONGEST_REFRAIN_WORDS = 50;
const FEWEST_WORDS = 24;

export function isLooping(words: Word[], language: Language, scope: keyof typeof REPEATS): boolean {
  const scale = language === 'zh' ? CHINESE_CHARACTERS_PER_WORD : 1;
  if (words.length < FEWEST_WORDS * scale) return false;

  const length = Math.round(REPEATS[scope].runWords * scale);
  const plain = words.map((word) => word.plain);
  const seen = new Set<string>();
  const repeated = new Uint8Array(words.length);
  let streak = 0;
  for (let at = 0; at + length <= words.length; at += 1) {
    const run = plain.slice(at, at + length).join(' ');
    streak = seen.has(run) ? streak + 1 : 0;
    if (streak > 0) repeated.fill(1, at, at + length);
    if (streak > LONGEST_REFRAIN_WORDS * scale) return true;
    seen.add(run);
  }
  return repeated.reduce((sum, flag) => sum + flag, 0) > words.length * REPEATS[scope].share;
}
