import type { Language } from '@shared/enums';
import { foldForSearch } from '@shared/text';

import { type Entry, names, phrases } from './lexicon-entries';
import { rewrite, type Rules } from './rewrite';

/** How a speaker of each language says the lexicon's sounds. */
const ACCENTS: Record<Language, Rules> = {
  en: [
    [/ajː/g, 'Ij'],
    [/aj(?!ˈ)/g, 'A'],
    [/aːh$/g, 'ɑ'],
    [/aː|(?<=[ˈˌ])a/g, 'ɑ'],
    [/^a/g, 'ɑ'],
    [/a/g, 'ə'],
    [/i(?![ːj]|$)/g, 'ɪ'],
    [/u(?![ː ]|$)/g, 'ʊ'],
    [/[ːʔ]/g, ''],
    [/r/g, 'ɹ'],
    [/x/g, 'k'],
    [/ɣ/g, 'ɡ'],
  ],
  fr: [
    [/h$|[ːʔ]/g, ''],
    [/[rxɣ]/g, 'ʁ'],
    [/θ/g, 't'],
  ],
  es: [
    [/h$|[ːʔ]/g, ''],
    [/h/g, 'x'],
    [/r/g, 'ɾ'],
    [/z/g, 's'],
  ],
  pt: [
    [/h$|[ːʔ]/g, ''],
    [/h/g, 'x'],
    [/r/g, 'ɾ'],
    [/ɣ/g, 'ɡ'],
    [/θ/g, 't'],
  ],
  de: [
    [/h$|ʔ|(?<![aiu])ː/g, ''],
    [/aj(?!ˈ)/g, 'I'],
    [/ɣ/g, 'ɡ'],
  ],
  hi: [
    [/(?<![ˈˌ])a(?!ː)/g, 'ə'],
    [/a(?!ː)/g, 'ʌ'],
    [/r/g, 'ɾ'],
    [/w/g, 'ʋ'],
  ],
  zh: [[/h$|[ːʔ]/g, '']],
  ar: [
    [/ʔ/g, ''],
    [/([^aiu])ː/g, '$1$1'],
  ],
};

/** The same sounds in a language's own spelling, for a voice that reads letters. */
const SPELLINGS: Partial<Record<Language, Rules>> = {
  en: [
    [/iː/g, 'ee'],
    [/uː/g, 'oo'],
    [/j/g, 'y'],
    [/ʤ/g, 'j'],
    [/ʃ/g, 'sh'],
    [/x/g, 'kh'],
  ],
  de: [
    [/(?<=[aiuː])s(?=[aiuː])/g, 'ss'],
    [/z/g, 's'],
    [/ʤ/g, 'dsch'],
    [/ʃ/g, 'sch'],
    [/x/g, 'ch'],
    [/aj/g, 'ai'],
    [/iː/g, 'ie'],
  ],
  fr: [
    [/(?<=[aiuː])s(?=[aiuː])/g, 'ss'],
    [/u/g, 'ou'],
    [/aː?[ji]/g, 'aï'],
    [/j/g, 'y'],
    [/ʤ/g, 'dj'],
    [/ʃ/g, 'ch'],
    [/x/g, 'kh'],
    [/(?<=[nds])$/g, 'e'],
  ],
  es: [
    [/j/g, 'y'],
    [/ʤ/g, 'y'],
    [/x|h(?!$)/g, 'j'],
    [/ʃ/g, 'sh'],
    [/z/g, 's'],
    [/aːh$/g, 'á'],
  ],
  pt: [
    [/(?<=[aiuː])s(?=[aiuː])/g, 'ss'],
    [/j/g, 'i'],
    [/ʤ/g, 'dj'],
    [/x|h(?!$)/g, 'rr'],
    [/ʃ/g, 'ch'],
    [/aːh$/g, 'á'],
  ],
};
const PLAIN_LETTERS: Rules = [
  [/[ːʔ]/g, ''],
  [/ɣ/g, 'g'],
  [/θ/g, 'th'],
];

const LONGEST_ENTRY_WORDS = 3;
const WORD = /((?:[Dd]u|Qur)['’]an?|[\p{Script=Latin}\u0300-\u036f]+|[\u0621-\u0652]+|[\u0900-\u0963]+)/u;
const VOWEL_MARKS = /[\u064b-\u0652]/g;

const bySpelling = (entries: Entry[]) =>
  new Map(
    entries.flatMap((entry) => entry[2].split(', ').map((spelling) => [foldForSearch(spelling), entry])),
  );
const [phraseBySpelling, nameBySpelling] = [bySpelling(phrases), bySpelling(names)];
/** Bare, as stories write them. Other vowel marks are a parent's own way to say a name, and are read as they stand. */
const byArabic = new Map(
  [...phrases, ...names].map((entry) => [entry[3] ?? entry[1].replace(VOWEL_MARKS, ''), entry]),
);

function findSpelling(text: string) {
  const key = foldForSearch(text);
  return phraseBySpelling.get(key) ?? (/^\p{Lu}/u.test(text) ? nameBySpelling.get(key) : undefined);
}

const find = (text: string) => findSpelling(text) ?? findArabic(text);

/** The text in stretches, of which those that the lexicon knows carry their entry. The longest match wins. */
function scan(text: string) {
  // Words stand at the odd places, and what lies between them at the even ones.
  const parts = text.split(WORD);
  const stretches: { text: string; found?: Entry }[] = [];
  let plain = '';
  for (let at = 0; at < parts.length; at++) {
    const match =
      at % 2 === 1 &&
      Array.from({ length: LONGEST_ENTRY_WORDS }, (_, more) => at + 2 * more)
        .filter((last) => last < parts.length)
        .map((last) => ({ last, text: parts.slice(at, last + 1).join('') }))
        .findLast((candidate) => find(candidate.text));
    if (match) {
      stretches.push({ text: plain }, { text: match.text, found: find(match.text) });
      [plain, at] = ['', match.last];
    } else plain += parts[at];
  }
  return [...stretches, { text: plain }];
}

/** Arabic joins "and", "so", "for" and "with" to the next word. */
const ARABIC_PREFIXES: Record<string, [sounds: string, arabic: string]> = {
  و: ['wa', 'وَ'],
  ف: ['fa', 'فَ'],
  ل: ['li', 'لِ'],
  ب: ['bi', 'بِ'],
};

function findArabic(text: string): Entry | undefined {
  const prefix = ARABIC_PREFIXES[text.charAt(0)];
  const rest = byArabic.get(text.slice(1));
  // The article's vowel gives way to the prefix's.
  return (
    byArabic.get(text) ??
    (prefix && rest && [prefix[0] + rest[0].replace(/^a(?=.ː)/, ''), prefix[1] + rest[1], ''])
  );
}

/** For a voice that reads phonemes: the text in stretches, with the sounds of those that the lexicon knows. */
export function lookUpSounds(text: string, language: Language): { text: string; sounds?: string }[] {
  return scan(text).map((stretch) => ({
    text: stretch.text,
    sounds: stretch.found && rewrite(stretch.found[0], ACCENTS[language]),
  }));
}

/** For a voice that reads letters: the text with the lexicon's words spelled the way that they sound. */
export function respell(text: string, language: Language): string {
  const spelling = SPELLINGS[language];
  const stretches = scan(text).map(({ text: written, found }) => {
    if (!found) return written;
    const [sounds, arabic] = found;
    if (!spelling) return (language === 'ar' && arabic) || written;
    return rewrite(sounds, [[/[ˈˌ]/g, ''], ...spelling, ...PLAIN_LETTERS]).replace(/^./, (first) =>
      first.toUpperCase(),
    );
  });
  return stretches.join('');
}
