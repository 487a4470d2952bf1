import { addTo } from './add-to';
import { createDictionary } from './dictionary';
import { type Combination, type Grammar, listNamed, type Pattern, type Spelling } from './notation';
import { perWord } from './per-word';
import type { Word } from './words';

/** The positions of a match's first and last word. */
export interface Span {
  first: number;
  last: number;
}

export interface Matches {
  words: Word[];
  /** The name of every list. */
  lists: string[];
  /** Where a list's entries occur, excused words aside. */
  find(list: string): Span[];
  has(list: string): boolean;
  /** From now on, a match that touches these words does not count. */
  excuse(spans: Span[]): void;
  isExcused(position: number): boolean;
}

/** How far apart, in words, the parts of a combination may be. The bound keeps matching linear. */
const REACH = { sentence: 24, passage: 70 };

export function createMatcher(grammar: Grammar) {
  const lookUp = perWord(({ typed }: Word) => typed, createDictionary(grammar));
  const lists = [...grammar.lists.keys()];

  return function match(words: Word[], applies: (spelling: Spelling) => boolean): Matches {
    const spans = new Map<Pattern, Span[]>();
    /** For each word, the patterns that end on it and where each began. */
    const endings: Map<Pattern, number[]>[] = [];
    const excused = new Uint8Array(words.length);
    const sameSentence = (a: number, b: number) => words[a]?.sentence === words[b]?.sentence;

    /** For each list, the combinations whose lead may be in the text. They are judged when it is asked for. */
    const candidates = new Map<Pattern, Set<Combination>>();
    function noteCombinations(lead: Pattern) {
      for (const combination of lead.combinations) {
        const known = candidates.get(combination.list);
        candidates.set(combination.list, (known ?? new Set<Combination>()).add(combination));
        if (!known) noteCombinations(combination.list);
      }
    }

    // One pass: whatever comes before a word has been found by the time the word is read.
    function record(pattern: Pattern, first: number, last: number) {
      const ending = (endings[last] ??= new Map<Pattern, number[]>());
      if (ending.get(pattern)?.includes(first)) return;
      if (!spans.has(pattern)) noteCombinations(pattern);
      addTo(ending, pattern, first);
      addTo(spans, pattern, { first, last });

      for (const choice of pattern.choices) record(choice, first, last);
      if (!pattern.phrases) return;
      for (let gap = 0; gap <= pattern.widestGap && sameSentence(first - 1 - gap, last); gap += 1) {
        for (const [before, starts] of endings[first - 1 - gap] ?? []) {
          for (const phrase of pattern.phrases.get(before) ?? []) {
            if (phrase.gap >= gap) for (const start of starts) record(phrase.whole, start, last);
          }
        }
      }
    }

    words.forEach((word, position) => {
      for (const spelling of lookUp(word))
        if (applies(spelling)) record(spelling.pattern, position, position);
    });

    /** For any span, where the pattern begins within reach of it. */
    function startsNear(pattern: Pattern, reach: Combination['reach']): (lead: Span) => number[] {
      const starts = new Set(occurrences(pattern).map(({ first }) => first));
      return ({ first, last }) => {
        const near: number[] = [];
        for (let at = first - REACH[reach]; starts.size > 0 && at <= last + REACH[reach]; at += 1) {
          if (starts.has(at) && (reach === 'passage' || sameSentence(at, first))) near.push(at);
        }
        return near;
      };
    }

    function combined({ lead, beside, unless, reach }: Combination): Span[] {
      let leads = occurrences(lead);
      for (const part of beside) {
        if (leads.length === 0) break;
        const near = startsNear(part, reach);
        leads = leads.filter((span) => near(span).some((at) => at < span.first || at > span.last));
      }
      for (const part of unless) {
        if (leads.length === 0) break;
        const near = startsNear(part, reach);
        leads = leads.filter((span) => near(span).length === 0);
      }
      return leads;
    }

    function occurrences(pattern: Pattern): Span[] {
      const found = spans.get(pattern)?.filter(({ first, last }) => !excused[first] && !excused[last]) ?? [];
      for (const combination of candidates.get(pattern) ?? []) {
        for (const span of combined(combination)) found.push(span);
      }
      return found;
    }

    const find = (list: string) => occurrences(listNamed(grammar, list));
    return {
      words,
      lists,
      find,
      has: (list) => find(list).length > 0,
      excuse: (harmless) => harmless.forEach(({ first, last }) => excused.fill(1, first, last + 1)),
      isExcused: (position) => excused[position] === 1,
    };
  };
}
