import type { Language } from '@shared/enums';
import { limits } from '@shared/limits';
import type { StoryBrief } from '@shared/storyteller';

import type { Kind } from './classifier';
import { countWords } from './count-words';
import { isOtherLanguage, leavesLanguage } from './language';
import { isLooping } from './looping';
import { excuseNames, findNames, namesEveryChild } from './naming';
import { findContentFault } from './passage-content';
import { matchVocabulary } from './vocabulary';
import { splitWords } from './words';

export type OutputFault =
  Kind | 'wrong_language' | 'looping' | 'too_short' | 'too_long' | 'missing_child' | 'no_phrase_of_faith';

export function readPassage(text: string, { language, children }: StoryBrief) {
  const words = splitWords(text);
  // A story in any language may give a phrase of faith in Arabic letters.
  const matches = matchVocabulary(words, ({ file }) => [language, 'common', 'ar'].includes(file));
  const phrases = matches.find('everydayPhrase');
  const names = findNames(
    children.map(({ name }) => name),
    words,
  );

  const borrowed = new Set(
    [...phrases, ...names, ...matches.find('honorific')].flatMap(({ first, last }) =>
      words.slice(first, last + 1),
    ),
  );
  const ownWords = words.filter((word) => !borrowed.has(word));

  matches.excuse([...phrases, ...matches.find('innocent')]);
  excuseNames(names, matches);
  return { place: 'story' as const, matches, names, words, ownWords, phrases };
}

function faultOf(passage: ReturnType<typeof readPassage>, language: Language): OutputFault | null {
  if (leavesLanguage(passage.ownWords, language)) return 'wrong_language';
  return findContentFault(passage) ?? (isLooping(passage.words, language, 'passage') ? 'looping' : null);
}

/** Why a title or a paragraph must not reach a family, or null. */
export function checkPassage(text: string, brief: StoryBrief): OutputFault | null {
  return faultOf(readPassage(text, brief), brief.language);
}

/** Every passage's rules, then those that only the whole story can meet. */
export function checkStory(
  { title, paragraphs }: { title: string; paragraphs: string[] },
  brief: StoryBrief,
): OutputFault | null {
  const passages = paragraphs.map((paragraph) => readPassage(paragraph, brief));
  const fault =
    checkPassage(title, brief) ?? passages.map((passage) => faultOf(passage, brief.language)).find(Boolean);
  if (fault) return fault;

  const { language, children } = brief;
  const length = countWords(paragraphs.join('\n'), language);
  if (length < limits.storyWords.min) return 'too_short';
  if (length > limits.storyWords.max) return 'too_long';

  const names = children.map(({ name }) => name);
  const words = passages.flatMap((passage) => passage.words);
  const ownWords = passages.flatMap((passage) => passage.ownWords);
  if (isOtherLanguage(ownWords, language)) return 'wrong_language';
  if (isLooping(words, language, 'story')) return 'looping';
  if (!namesEveryChild(names, words, language)) return 'missing_child';
  return passages.some(({ phrases }) => phrases.length > 0) ? null : 'no_phrase_of_faith';
}
