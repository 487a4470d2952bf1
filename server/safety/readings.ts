import type { Word } from './words';

/** Arabizi digits turn up among Arabic letters too. */
const ARABIC_DIGIT_LETTERS: Record<string, string> = { 3: 'ع', 5: 'خ', 6: 'ط', 7: 'ح', 9: 'ق' };

const SIGN_LETTERS: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  7: 't',
  '@': 'a',
  $: 's',
  '!': 'i',
};

/** In the order they attach: "and", then a preposition or a tense, then "the". */
const ARABIC_PREFIXES: [RegExp, string][] = [
  [/^(?:و(?=..)|ف(?=...))/, ''],
  [/^لل(?=..)/, 'ال'],
  [/^(?:[بل](?=...)|ك(?=ال..)|[سهح](?=[يتنا]...))/, ''],
  [/^ال(?=..)/, ''],
];
/** Attached pronouns, and the accusative. */
const ARABIC_SUFFIXES = [/(?<=...)(?:هما|ها|هم|هن|كم|نا|ني|ه|ك)$/, /(?<=...)ا$/];

const ARABIC_VOWEL_MARKS = /[\u064b-\u0652]/g;

function arabicReadings(plain: string): string[] {
  const stems = [plain.replace(/\d/g, (digit) => ARABIC_DIGIT_LETTERS[digit] ?? digit)];
  for (const [prefix, replacement] of ARABIC_PREFIXES) {
    for (const stem of [...stems]) if (prefix.test(stem)) stems.push(stem.replace(prefix, replacement));
  }
  for (const stem of [...stems]) {
    for (const suffix of ARABIC_SUFFIXES) if (suffix.test(stem)) stems.push(stem.replace(suffix, ''));
  }
  return stems;
}

/** Every vocabulary word that a typed word may stand for. */
export function readingsOf({ typed, plain }: Word): Set<string> {
  const spellings = [plain];
  if (plain.includes('*')) spellings.push(plain.replaceAll('*', ''));
  if (/[a-z]/.test(plain) && /[\d@$!]/.test(plain)) {
    spellings.push(plain.replace(/[\d@$!]/g, (sign) => SIGN_LETTERS[sign] ?? sign));
    // An inner sign may hide any letter: f@ck, f4ck.
    spellings.push(
      plain.replace(/(?<=[a-z])[04@!](?=[a-z]{2})/g, '*'),
      ...plain.split(/!|(?<=[a-z]{3})2(?=[a-z]{3})/),
    );
  }
  if (/(\p{L})\1\1/u.test(plain)) {
    const stretched = /(\p{L})\1{2,}/gu;
    spellings.push(
      ...spellings.flatMap((word) => [word.replace(stretched, '$1'), word.replace(stretched, '$1$1')]),
    );
  }
  const readings = new Set(/[ء-ي]/.test(plain) ? spellings.flatMap(arabicReadings) : spellings);
  if (/^\d+(?:[a-z]|bis|st|nd|rd|th)?$/.test(plain)) readings.add('#');
  return readings.add(`=${typed}`).add(`=${typed.toLowerCase().replace(ARABIC_VOWEL_MARKS, '')}`);
}
