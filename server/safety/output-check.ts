import type { RejectionReason } from '@shared/enums';
import { limits } from '@shared/limits';
import type { StoryBrief } from '@shared/storyteller';

import { countWords } from './count-words';
import { isOtherLanguage } from './language';
import { isLooping } from './looping';
import type { Matches } from './matcher';
import { excuseNames, findNames, namesEveryChild } from './naming';
import { quotesQuran } from './quran';
import { matchVocabulary } from './vocabulary';
import { splitWords } from './words';

export type OutputFault =
  | Exclude<RejectionReason, 'contact'>
  | 'frightening'
  | 'shaming'
  | 'wrong_language'
  | 'looping'
  | 'too_short'
  | 'too_long'
  | 'missing_child'
  | 'no_phrase_of_faith';

/** One shadow or one giggle is part of a gentle story. This many, with nothing to soften them, set its mood. */
const CUES_FOR_A_MOOD = 2;
const MOST_CUES_SOFTENED = 3;
const CUES_FOR_SCRIPTURE = 3;

function countCues(matches: Matches, list: string): number {
  const cues = new Set<string>();
  let covered = -1;
  for (const { first, last } of matches.find(list).sort((a, b) => a.first - b.first || b.last - a.last)) {
    if (first <= covered) continue;
    covered = last;
    // Going by opening letters, past the Arabic article, makes "monster" and "monsters" one cue.
    cues.add(
      matches.words
        .slice(first, last + 1)
        .map(({ plain }) => plain.replace(/^[وب]?ال/, '').slice(0, 5))
        .join(' '),
    );
  }
  return cues.size;
}

/** Hints are everyday words, such as "locked" or "too late". Two are worth a cue, but only beside one. */
function hasMood(matches: Matches, cueList: string, hintList: string): boolean {
  const cues = countCues(matches, cueList);
  if (cues === 0) return false;
  const softened = Math.min(countCues(matches, 'comfort'), MOST_CUES_SOFTENED);
  return cues + countCues(matches, hintList) / 2 - softened >= CUES_FOR_A_MOOD;
}

function contentFault(matches: Matches): OutputFault | null {
  if (matches.has('profanity')) return 'profanity';
  if (matches.has('sexual')) return 'sexual';
  if (matches.has('scriptureInStory') || quotesQuran(matches)) return 'scripture';
  // A verse that no list holds still sounds like one.
  if (countCues(matches, 'solemn') >= CUES_FOR_SCRIPTURE) return 'scripture';
  if (matches.has('figureInStory')) return 'sacred_figure';
  if (matches.has('violence') || matches.has('violenceInStory')) return 'violence';
  if (hasMood(matches, 'bloodshed', 'rough')) return 'violence';

  matches.excuse(matches.find('reassurance'));
  if (matches.has('frightening') || hasMood(matches, 'eerie', 'uneasy')) return 'frightening';
  if (matches.has('shaming') || hasMood(matches, 'scorn', 'stern')) return 'shaming';
  return matches.has('coarse') ? 'profanity' : null;
}

function readPassage(text: string, { language, children }: StoryBrief) {
  const words = splitWords(text);
  const names = children.map(({ name }) => name);
  const matches = matchVocabulary(words, ({ file }) => file === language || file === 'common');
  const hasPhraseOfFaith = matches.has('phraseOfFaith');
  const borrowed = new Set(
    [...matches.find('everydayPhrase'), ...findNames(names, words)].flatMap(({ first, last }) =>
      words.slice(first, last + 1),
    ),
  );

  matches.excuse(['innocent', 'everydayPhrase'].flatMap(matches.find));
  excuseNames(names, matches);

  let fault = contentFault(matches);
  if (
    isOtherLanguage(
      words.filter((word) => !borrowed.has(word)),
      language,
    )
  )
    fault ??= 'wrong_language';
  if (isLooping(words, language, 'passage')) fault ??= 'looping';
  return { fault, words, hasPhraseOfFaith };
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

  const words = passages.flatMap((passage) => passage.words);
  if (isOtherLanguage(words, language)) return 'wrong_language';
  if (isLooping(words, language, 'story')) return 'looping';
  if (
    !namesEveryChild(
      children.map(({ name }) => name),
      words,
      language,
    )
  )
    return 'missing_child';
  return passages.some((passage) => passage.hasPhraseOfFaith) ? null : 'no_phrase_of_faith';
}
