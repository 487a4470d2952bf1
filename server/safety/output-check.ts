import { limits } from '@shared/limits';
import type { StoryBrief } from '@shared/storyteller';

import { countWords } from './count-words';
import { isOtherLanguage } from './language';
import { isLooping } from './looping';
import { excuseNames, findNames, namesEveryChild } from './naming';
import { type ContentFault, findContentFault } from './passage-content';
import { matchVocabulary } from './vocabulary';
import { splitWords } from './words';

export type OutputFault =
  | ContentFault
  | 'wrong_language'
  | 'looping'
  | 'too_short'
  | 'too_long'
  | 'missing_child'
  | 'no_phrase_of_faith';

function readPassage(text: string, { language, children }: StoryBrief) {
  const words = splitWords(text);
  const names = children.map(({ name }) => name);
  const matches = matchVocabulary(words, ({ file }) => file === language || file === 'common');
  const phrases = matches.find('everydayPhrase');

  const borrowed = [...phrases, ...findNames(names, words)];
  const borrowedWords = new Set(borrowed.flatMap(({ first, last }) => words.slice(first, last + 1)));
  const ownWords = words.filter((word) => !borrowedWords.has(word));

  matches.excuse([...phrases, ...matches.find('innocent')]);
  excuseNames(names, matches);

  let fault: OutputFault | null = findContentFault(matches);
  if (isOtherLanguage(ownWords, language)) fault ??= 'wrong_language';
  if (isLooping(words, language, 'passage')) fault ??= 'looping';
  return { fault, words, ownWords, phrases };
}

/** Why a title or a paragraph must not reach a family, or null. */
export function checkPassage(text: string, brief: StoryBrief): OutputFault | null {
  return readPassage(text, brief).fault;
}

/** Every passage's rules, then those that only the whole story can meet. */
export function checkStory(
  { title, paragraphs }: { title: string; paragraphs: string[] },
  brief: StoryBrief,
): OutputFault | null {
  const passages = paragraphs.map((paragraph) => readPassage(paragraph, brief));
  const fault = checkPassage(title, brief) ?? passages.find((passage) => passage.fault)?.fault;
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
