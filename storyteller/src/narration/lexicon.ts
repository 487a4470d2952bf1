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
    [/h$|(?<![aiu])ː/g, ''],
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
  ar: [],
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
const WORD = /((?:[Dd]u|Qur)['’]an?|[\p{Script=Latin}\u0300-\u036f]+|[\u0621-\u0652]+)/u;
const VOWEL_MARKS = /[\u064b-\u0652]/g;

const bySpelling = (entries: Entry[]) =>
  new Map(
    entries.flatMap((entry) => entry[2].split(', ').map((spelling) => [foldForSearch(spelling), entry])),
  );
const [phraseBySpelling, nameBySpelling] = [bySpelling(phrases), bySpelling(names)];
const byArabic = new Map([...phrases, ...names].map((entry) => [entry[1].replace(VOWEL_MARKS, ''), entry]));

function findLatin(text: string) {
  const key = foldForSearch(text);
  return phraseBySpelling.get(key) ?? (/^\p{Lu}/u.test(text) ? nameBySpelling.get(key) : undefined);
}

/** The text in stretches, of which those that `find` knows carry its answer. The longest match wins. */
function scan<Found>(text: string, find: (words: string) => Found | undefined) {
  // Words stand at the odd places, and what lies between them at the even ones.
  const parts = text.split(WORD);
  const stretches: { text: string; found?: Found }[] = [];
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
const ARABIC_PREFIXES: Record<string, string> = { و: 'وَ', ف: 'فَ', ل: 'لِ', ب: 'بِ' };

function findVowelled(text: string) {
  const prefix = ARABIC_PREFIXES[text.charAt(0)];
  const rest = byArabic.get(text.slice(1))?.[1];
  return byArabic.get(text)?.[1] ?? (prefix && rest && prefix + rest);
}

/** Adds vowel marks to the phrases and names written in Arabic. A word that has any is left as it is. */
export const addVowelMarks = (text: string) =>
  scan(text, findVowelled)
    .map((stretch) => stretch.found ?? stretch.text)
    .join('');

/** For a voice that reads phonemes: the text in stretches, with the sounds of those that the lexicon knows. */
export function lookUpSounds(text: string, language: Language): { text: string; sounds?: string }[] {
  return scan(text, findLatin).map((stretch) => ({
    text: stretch.text,
    sounds: stretch.found && rewrite(stretch.found[0], ACCENTS[language]),
  }));
}

/** For a voice that reads letters: the text with the lexicon's words spelled the way that they sound. */
export function respell(text: string, language: Language): string {
  const spelling = SPELLINGS[language];
  const stretches = scan(addVowelMarks(text), findLatin).map(({ text: written, found }) => {
    if (!found) return written;
    const [sounds, arabic] = found;
    if (!spelling) return (language === 'ar' && arabic) || written;
    return rewrite(sounds, [[/[ˈˌ]/g, ''], ...spelling, ...PLAIN_LETTERS]).replace(/^./, (first) =>
      first.toUpperCase(),
    );
  });
  return stretches.join('');
}
