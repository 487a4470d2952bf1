import { LRUCache } from 'lru-cache';

const WORDS_REMEMBERED = 20_000;

/** Most words of a text were in earlier texts too, so the work for a word is done once. */
export function perWord<Word, Result extends object>(
  keyOf: (word: Word) => string,
  work: (word: Word) => Result,
): (word: Word) => Result {
  const results = new LRUCache<string, Result>({ max: WORDS_REMEMBERED });
  return (word) => {
    const key = keyOf(word);
    let result = results.get(key);
    if (!result) results.set(key, (result = work(word)));
    return result;
  };
}
