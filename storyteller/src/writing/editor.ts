import type { StoryBrief } from '@shared/storyteller';
import { foldForSearch } from '@shared/text';

import { names as commonNames } from '../narration/lexicon-entries';
import { wordsOf } from '../words';
import { isUninvited } from './uninvited';

/** The name of Allah, alone or inside a phrase, and the greeting. */
const FAITH_WORD = /llah|salam|الله|لله|عليكم|ल्लाह|सलाम|真主|安拉|色俩目/i;
/** A capital in the middle of a sentence. */
const PROPER_NAME = /(?<=[\p{L},] )\p{Lu}\p{L}+/gu;
/** These are known for names even where a capital tells nothing. */
const COMMON_NAMES = new Set(commonNames.flatMap(([, , spellings]) => spellings.split(', ')));
/** Capitalised words that any family's story may hold, folded. */
const FAMILIAR =
  'mama mum mummy mom ummi baba dad daddy abu maman papa mamae papai quran coran alcorao ramadan eid maghrib muslim';
const BROKEN_START = /\. ?\p{Ll}/u;
const RUN_WORDS = 3;
/** How much of a sentence must be new. A story of sentences below the lesser share fails the server's check as a loop. */
const FRESH_SHARE = { liked: 0.7, allowed: 0.3 };

const runsOf = (words: string[]) =>
  words.length < RUN_WORDS
    ? [words.join(' ')]
    : words.slice(RUN_WORDS - 1).map((_, index) => words.slice(index, index + RUN_WORDS).join(' '));

/** Judges the craft of each sentence against the story so far. Safety is the server's check. */
export function createEditor(brief: StoryBrief, names: string[]) {
  const toldRuns = new Set<string>();
  const given = [
    FAMILIAR,
    ...names,
    brief.theme,
    brief.previousStory?.text,
    ...brief.children.map(({ description }) => description),
  ].join(' ');
  const givenWords = new Set(wordsOf(foldForSearch(given)));

  /** A name may be in any script, and is no repetition. */
  const withoutNames = (text: string) => names.reduce((rest, name) => rest.replaceAll(name, ' '), text);
  const foldedWords = (text: string) => wordsOf(foldForSearch(withoutNames(text)));

  function repeats(sentence: string, share: number) {
    const words = foldedWords(sentence);
    const runs = runsOf(words);
    const fresh = new Set(runs.filter((run) => !toldRuns.has(run)));
    return fresh.size < runs.length * share || new Set(words).size < words.length * share;
  }

  function namesAStranger(text: string) {
    // German gives every noun a capital.
    const properNames = brief.language === 'de' ? [] : (text.match(PROPER_NAME) ?? []);
    return [...properNames, ...wordsOf(text).filter((word) => COMMON_NAMES.has(word))].some(
      (name) => !givenWords.has(foldForSearch(name)) && !FAITH_WORD.test(name),
    );
  }

  return {
    /** Never waived. The plan supplies the phrases of faith, because models misplace them. */
    allows(sentence: string, request = ''): boolean {
      const text = withoutNames(sentence);
      return (
        /\p{L}/u.test(text) &&
        !isUninvited(text, brief.language, given) &&
        !repeats(sentence, FRESH_SHARE.allowed) &&
        (!FAITH_WORD.test(text) || FAITH_WORD.test(withoutNames(request)))
      );
    },
    /** Waived when the model finds nothing better. */
    likes: (sentence: string, before: string) =>
      !BROKEN_START.test(before.slice(-1) + sentence) &&
      !repeats(sentence, FRESH_SHARE.liked) &&
      !namesAStranger(withoutNames(sentence)),
    remember(sentence: string) {
      for (const run of runsOf(foldedWords(sentence))) toldRuns.add(run);
    },
  };
}
