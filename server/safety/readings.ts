import type { Word } from './words';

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
const ARABIC_PRONOUN = /(?<=...)(?:هما|ها|هم|هن|كم|نا|ني|ه|ك)$/;

function arabicReadings(plain: string): string[] {
  const stems = [plain];
  for (const [prefix, replacement] of ARABIC_PREFIXES) {
    stems.push(...stems.filter((stem) => prefix.test(stem)).map((stem) => stem.replace(prefix, replacement)));
  }
  return stems.flatMap((stem) => [stem, stem.replace(ARABIC_PRONOUN, '')]);
}

/** Every vocabulary word that a typed word may stand for. */
export function readingsOf({ typed, plain }: Word): Set<string> {
  const spellings = [plain];
  if (/[a-z]/.test(plain) && /[\d@$!]/.test(plain)) {
    spellings.push(plain.replace(/[\d@$!]/g, (sign) => SIGN_LETTERS[sign] ?? sign));
    // An inner sign may hide any letter: f@ck, f4ck.
    spellings.push(plain.replace(/(?<=[a-z])[04@!](?=[a-z]{2})/g, '*'), ...plain.split('!'));
  }
  if (/(\p{L})\1\1/u.test(plain)) {
    const stretched = /(\p{L})\1{2,}/gu;
    spellings.push(
      ...spellings.flatMap((word) => [word.replace(stretched, '$1'), word.replace(stretched, '$1$1')]),
    );
  }
  const readings = new Set(/[ء-ي]/.test(plain) ? spellings.flatMap(arabicReadings) : spellings);
  if (/^\d+(?:[a-z]|bis|st|nd|rd|th)?$/.test(plain)) readings.add('#');
  return readings.add(`=${typed}`).add(`=${typed.toLowerCase()}`);
}
