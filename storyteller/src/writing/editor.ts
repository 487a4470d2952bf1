import type { StoryBrief } from '@shared/storyteller';
import { foldForSearch } from '@shared/text';

import { wordsOf } from '../words';
import { phrasebooks } from './phrasebooks';

/** Digits, markup, emoji: anything but letters and the punctuation of prose. */
const UNSPEAKABLE = /[^\p{L}\p{M}\s.,;:!?¡¿…'‘’"“”„«»\-–—،؛؟।。，、：；！？]/u;
/** More than a reader can say in a breath or two. */
const MAX_SENTENCE_WORDS = 45;
const RUN_WORDS = 3;
/** A sentence this short may come again, as a refrain. */
const REFRAIN_WORDS = 6;
const REFRAIN_TIMES = 3;

const runsOf = (words: string[]) =>
  words.slice(RUN_WORDS - 1).map((_, index) => words.slice(index, index + RUN_WORDS).join(' '));

const foldedWords = (text: string) => wordsOf(foldForSearch(text));

/** Judges the craft of each sentence against the story so far. Safety is the server's check. */
export function createEditor(brief: StoryBrief, names: string[]) {
  const { foreignLetter } = phrasebooks[brief.language];
  const toldRuns = new Set<string>();
  const told: string[] = [];

  /** A name may be in any script, and is no repetition. */
  const withoutNames = (text: string) => names.reduce((rest, name) => rest.replaceAll(name, ' '), text);

  function repeats(words: string[]) {
    const sentence = words.join(' ');
    if (words.length <= REFRAIN_WORDS) {
      return (
        told.slice(-4).includes(sentence) ||
        told.filter((other) => other === sentence).length >= REFRAIN_TIMES
      );
    }
    const runs = runsOf(words);
    const fresh = new Set(runs.filter((run) => !toldRuns.has(run)));
    return fresh.size < runs.length * 0.6 || new Set(words).size < words.length * 0.6;
  }

  return {
    approves(sentence: string): boolean {
      const text = withoutNames(sentence);
      const words = foldedWords(text);
      return (
        words.length > 0 &&
        words.length <= MAX_SENTENCE_WORDS &&
        !UNSPEAKABLE.test(text) &&
        !foreignLetter.test(text) &&
        !repeats(words)
      );
    },
    remember(sentence: string) {
      const words = foldedWords(withoutNames(sentence));
      told.push(words.join(' '));
      for (const run of runsOf(words)) toldRuns.add(run);
    },
  };
}
