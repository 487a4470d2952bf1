import type { Language } from '@shared/enums';

import { addTo } from './add-to';
import { vocabularies } from './vocabulary';
import { plainSpelling, type Word } from './words';

const LATIN = /\p{sc=Latin}/u;
export const scripts: Record<Language, RegExp> = {
  en: LATIN,
  fr: LATIN,
  es: LATIN,
  pt: LATIN,
  de: LATIN,
  ar: /\p{sc=Arabic}/u,
  hi: /\p{sc=Devanagari}/u,
  zh: /\p{sc=Han}/u,
};

const COMMON_WORDS = Object.entries(vocabularies).map(([file, { commonWords }]) => ({
  file,
  known: new Set(commonWords.flatMap((line) => line.split(', ')).map(plainSpelling)),
}));

/** Fewer words than this, such as a greeting, say nothing about the language. */
const ENOUGH_WORDS = 3;
/** Languages share many short words, so a lead of one common word is often chance. */
const CLEAR_LEAD = 2;

function countCommonWords(words: Word[]) {
  return COMMON_WORDS.map(({ file, known }) => ({
    file,
    count: words.filter(({ plain }) => known.has(plain)).length,
  }));
}

/** The vocabularies that a parent seems to be typing in. The app's language settles a doubt. */
export function likelyVocabularies(words: Word[], appLanguage?: Language): string[] {
  const counts = countCommonWords(words);
  const most = Math.max(...counts.map(({ count }) => count));
  const leaders = counts.filter(({ count }) => count === most).map(({ file }) => file);
  const expected = leaders.filter((file) => appLanguage && file.startsWith(appLanguage));
  const likely = leaders.length === 1 ? leaders : expected;
  // Latin letters that belong to none of these are mostly English, as in Hinglish.
  return likely.some((file) => ['fr', 'es', 'pt', 'de'].includes(file)) ? likely : [...likely, 'en'];
}

export function isOtherLanguage(words: Word[], language: Language): boolean {
  const lettered = words.filter(({ plain }) => /\p{L}/u.test(plain));
  const foreign = lettered.filter(({ typed }) => !scripts[language].test(typed)).length;
  if (foreign >= ENOUGH_WORDS && foreign > lettered.length / 3) return true;
  if (scripts[language] !== LATIN) return false;

  const counts = countCommonWords(lettered);
  const own = counts.find(({ file }) => file === language)?.count ?? 0;
  // About two words in five are common ones, so next to none means a language that we do not know.
  if (lettered.length >= 25 && own < lettered.length / 12) return true;
  return counts.some(({ count }) => count >= own + CLEAR_LEAD);
}

/** As a whole, or for a sentence. Names and phrases of faith belong to every language: leave them out of `words`. */
export function leavesLanguage(words: Word[], language: Language): boolean {
  const sentences = new Map<number, Word[]>();
  for (const word of words) addTo(sentences, word.sentence, word);
  return [words, ...sentences.values()].some((part) => isOtherLanguage(part, language));
}
