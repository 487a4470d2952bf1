import type { Language } from '@shared/enums';

/** The segmenter copies its whole input for every segment, so it is given short pieces that end between words. */
const PIECE = /[^]{1,200}(?:[\s，。]|$)|[^]{1,200}/g;

export function countWords(text: string, language: Language): number {
  const segmenter = new Intl.Segmenter(language, { granularity: 'word' });
  let count = 0;
  for (const piece of text.match(PIECE) ?? []) {
    for (const { isWordLike } of segmenter.segment(piece)) if (isWordLike) count += 1;
  }
  return count;
}
