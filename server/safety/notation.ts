import { addTo } from './add-to';
import { isChinese, plainSpelling, settleApostrophes } from './words';

/** A word, a choice or a phrase. It knows the larger patterns that finding it may complete. */
export interface Pattern {
  choices: Pattern[];
  /** Those that it ends, by what comes before it. */
  phrases?: Map<Pattern, { gap: number; whole: Pattern }[]>;
  widestGap: number;
  /** Those that it leads. */
  combinations: Combination[];
}

/** An entry whose parts may come in any order, or that other words cancel. */
export interface Combination {
  list: Pattern;
  lead: Pattern;
  beside: Pattern[];
  unless: Pattern[];
  reach: 'sentence' | 'passage';
}

export interface Spelling {
  pattern: Pattern;
  file: string;
  /** Marked with ~: it means something else in another language. */
  ambiguous: boolean;
}

export interface Grammar {
  /** Keyed as the vocabulary spells them, stars included. */
  spellings: Map<string, Spelling[]>;
  lists: Map<string, Pattern>;
}

type Origin = Omit<Spelling, 'pattern'>;

const GAP_WORDS = 3;
const GAP_CHARACTERS = 5;

const newPattern = (): Pattern => ({ choices: [], widestGap: 0, combinations: [] });

function anyOf(options: Pattern[]): Pattern {
  const [only] = options;
  if (only && options.length === 1) return only;
  const choice = newPattern();
  for (const option of new Set(options)) option.choices.push(choice);
  return choice;
}

function followedBy(before: Pattern, after: Pattern, gap = 0): Pattern {
  const known = after.phrases?.get(before)?.find((phrase) => phrase.gap === gap);
  if (known) return known.whole;
  const whole = newPattern();
  addTo((after.phrases ??= new Map()), before, { gap, whole });
  after.widestGap = Math.max(after.widestGap, gap);
  return whole;
}

/** kill(s/ed) is kill, kills and killed. */
function withEndings(word: string): string[] {
  const [group, endings] = /\(([^()]*)\)/.exec(word) ?? [];
  if (!group || !endings) return [word];
  return ['', ...endings.split('/')].flatMap((ending) => withEndings(word.replace(group, ending)));
}

/** On a keyboard without umlauts, "töten" is typed "toeten". */
function withoutUmlauts(word: string): string[] {
  const typed = word
    .normalize('NFD')
    .replace(/([aou])\u0308/gi, '$1e')
    .normalize();
  return typed === word.normalize() ? [word] : [word, typed];
}

/** Compiles vocabulary files, whose notation docs/content-checks.md explains. Lists of one name are joined. */
export function compileVocabulary(files: Record<string, Record<string, string[]>>): Grammar {
  const names = Object.values(files).flatMap((lists) => Object.keys(lists));
  const grammar: Grammar = {
    spellings: new Map(),
    lists: new Map(names.map((name) => [name, newPattern()])),
  };

  function word(text: string, origin: Origin): Pattern {
    if (!/^(?:#|[=*]?[\p{L}\p{M}\p{N}]+\*?)$/u.test(text)) {
      throw new Error(`"${text}" in the ${origin.file} vocabulary is not a word.`);
    }
    const key = text.startsWith('=') ? text.normalize('NFKC') : plainSpelling(text);
    const spellings = grammar.spellings.get(key) ?? [];
    const known = spellings.find(
      ({ file, ambiguous }) => file === origin.file && ambiguous === origin.ambiguous,
    );
    if (known) return known.pattern;
    const pattern = newPattern();
    grammar.spellings.set(key, [...spellings, { pattern, ...origin }]);
    return pattern;
  }

  function option(text: string, origin: Origin): Pattern {
    const pieces = settleApostrophes(text).match(/<\w+>|\p{sc=Han}|[^\p{sc=Han} <-]+/gu) ?? [text];
    return pieces
      .map((piece) => (piece.startsWith('<') ? listNamed(grammar, piece.slice(1, -1)) : word(piece, origin)))
      .reduce((before, after) => followedBy(before, after));
  }

  function term(text: string, origin: Origin): Pattern {
    const options = text
      .split(/\/(?![^(]*\))/)
      .flatMap(withEndings)
      .flatMap(withoutUmlauts);
    return anyOf(options.map((each) => option(each, origin)));
  }

  function phrase(text: string, origin: Origin): Pattern {
    const [first = '', ...rest] = text.split(' ');
    let whole = term(first, origin);
    let gap = 0;
    for (const next of rest) {
      if (next === '..') {
        gap += isChinese(text) ? GAP_CHARACTERS : GAP_WORDS;
        continue;
      }
      const optional = /^\[(.+)\]$/.exec(next)?.[1];
      const longer = followedBy(whole, term(optional ?? next, origin), gap);
      whole = optional ? anyOf([whole, longer]) : longer;
      if (!optional) gap = 0;
    }
    return whole;
  }

  function addEntry(list: Pattern, entry: string, file: string) {
    const origin = { file, ambiguous: entry.startsWith('~') };
    const [wanted = '', ...unless] = entry.replace(/^~/, '').split(' ! ');
    const [first = '', ...beside] = wanted.split(/ [&+] /);
    const lead = phrase(first, origin);
    if (beside.length + unless.length === 0) {
      lead.choices.push(list);
      // A list that is named alone brings its own combinations along.
      if (!/^<\w+>$/.test(first)) return;
    }
    lead.combinations.push({
      list,
      lead,
      beside: beside.map((part) => phrase(part, origin)),
      unless: unless.map((part) => phrase(part, origin)),
      reach: wanted.includes(' + ') ? 'passage' : 'sentence',
    });
  }

  for (const [file, lists] of Object.entries(files)) {
    for (const [name, lines] of Object.entries(lists)) {
      for (const entry of lines.flatMap((line) => line.split(', ')))
        addEntry(listNamed(grammar, name), entry, file);
    }
  }
  return grammar;
}

export function listNamed({ lists }: Grammar, name: string): Pattern {
  const list = lists.get(name);
  if (!list) throw new Error(`No vocabulary has a list named "${name}".`);
  return list;
}
