import type { CheckedField } from '@shared/enums';

import { addTo } from './add-to';
import type { Matches, Span } from './matcher';
import { CHINESE_CHARACTERS_PER_WORD, isChinese } from './words';

/** A text as the vocabularies have read it. */
export interface Reading {
  place: CheckedField | 'story';
  matches: Matches;
  /** Where the children are named. */
  names: Span[];
}

export interface Sentence {
  /** Its words, whose fragments are features too. */
  spellings: string[];
  features: string[];
  words: number;
}

export const lengthOf = (sentences: Pick<Sentence, 'words'>[]) =>
  sentences.reduce((total, { words }) => total + words, 0);

const FRAGMENT_LENGTHS = [4, 5];
const STEM_LENGTH = 5;
/** Two lists make a pair when they match within this many words. */
const PAIR_REACH = 12;
const GRAMMAR_LISTS = new Set(['commonWords', 'article', 'linking']);

/** Fragments let one form of a word speak for the others. */
export function fragmentsOf(word: string): string[] {
  const edged = `<${word}>`;
  const fragments = [edged];
  for (const length of FRAGMENT_LENGTHS) {
    for (let at = 0; at + length <= edged.length; at += 1) fragments.push(edged.slice(at, at + length));
  }
  return fragments;
}

/** Pairs outnumber words, and a string is far quicker to look up when it is made only once. */
const pairs = new Map<string, Map<string, string>>();
function pairOf(earlier: string, later: string): string {
  const known = pairs.get(later)?.get(earlier);
  if (known) return known;
  const pair = `${earlier}#${later}`;
  pairs.set(later, (pairs.get(later) ?? new Map<string, string>()).set(earlier, pair));
  return pair;
}

/** What the classifier sees of each sentence: words, their fragments, their neighbours, and the lists that match. */
export function sentencesOf({ place, matches, names }: Reading): Sentence[] {
  const spellings = matches.words.map(({ plain }, at) => (matches.isExcused(at) ? '_' : plain));
  for (const { first, last } of names) spellings.fill('@', first, last + 1);

  const listsEndingAt = new Map<number, string[]>();
  for (const list of matches.lists) {
    if (!GRAMMAR_LISTS.has(list)) for (const { last } of matches.find(list)) addTo(listsEndingAt, last, list);
  }

  const sentences = new Map<number, Sentence>();
  const lastSeen = new Map<string, number>();
  const stemAt = (at: number) => spellings[at]?.slice(0, STEM_LENGTH) ?? '';
  matches.words.forEach(({ sentence: number, plain }, at) => {
    const sentence = sentences.get(number) ?? { spellings: [], features: [`in ${place}`], words: 0 };
    sentences.set(number, sentence);
    const { features } = sentence;
    const before = sentence.words > 0 ? stemAt(at - 1) : '';

    sentence.words += isChinese(plain) ? 1 / CHINESE_CHARACTERS_PER_WORD : 1;
    sentence.spellings.push(spellings[at] ?? '');
    features.push(`${before}+${stemAt(at)}`);
    if (isChinese(plain)) features.push(`${stemAt(at - 2)}+${before}+${stemAt(at)}`);

    const lists = listsEndingAt.get(at) ?? [];
    for (const [list, seenAt] of lastSeen) if (at - seenAt > PAIR_REACH) lastSeen.delete(list);
    for (const list of lists) {
      features.push(`#${list}`, `#${list} in ${place}`);
      for (const earlier of lastSeen.keys()) features.push(pairOf(earlier, list));
    }
    for (const list of lists) lastSeen.set(list, at);
  });
  return [...sentences.values()];
}
