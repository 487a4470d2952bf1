const segmenter = new Intl.Segmenter('und', { granularity: 'word' });

/** Word-like segments, which is how the server counts, Chinese included. */
export const wordsOf = (text: string) =>
  [...segmenter.segment(text)].filter(({ isWordLike }) => isWordLike).map(({ segment }) => segment);
