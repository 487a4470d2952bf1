import loadEspeak from '@echogarden/espeak-ng-emscripten';

import type { Language } from '@shared/enums';
import { toAsciiDigits } from '@shared/text';

import { lookUpSounds } from './lexicon';
import { mandarinSounds } from './mandarin';
import { rewrite, type Rules } from './rewrite';

/** Kokoro writes a diphthong or an affricate as one sign. */
const SINGLE_SIGNS: Rules = [
  [/aɪ/g, 'I'],
  [/aʊ/g, 'W'],
  [/eɪ/g, 'A'],
  [/oʊ/g, 'O'],
  [/əʊ/g, 'Q'],
  [/ɔɪ/g, 'Y'],
  [/dʒ/g, 'ʤ'],
  [/tʃ/g, 'ʧ'],
  [/ts/g, 'ʦ'],
  [/dz/g, 'ʣ'],
  [/[_-]/g, ''],
];
const ENGLISH: Rules = [
  [/(.)\u0329/g, 'ᵊ$1'],
  [/ɚɹ?/g, 'əɹ'],
  [/r/g, 'ɹ'],
  [/[xç]/g, 'k'],
  [/ɬ/g, 'l'],
  [/ʔ/g, 't'],
];
const ARABIC_CONSONANT = '[^aiuːˈˌ\\s]';

/** eSpeak's voices, with what turns each one's phonemes into those that Kokoro has learnt. */
const READERS = {
  'en-us': [...ENGLISH, [/ɜːɹ?/g, 'ɜɹ'], [/ː/g, ''], [/o/g, 'ɔ'], [/ɾ/g, 'T']],
  en: [...ENGLISH, [/eə/g, 'ɛː'], [/iə/g, 'ɪə']],
  fr: [],
  'es-419': [],
  'pt-br': [],
  de: [
    [/ʏ/g, 'y'],
    [/ɔø/g, 'Y'],
    [/ɜ/g, 'ɐ'],
  ],
  hi: [
    [/r\./g, 'ɖ'],
    [/ɦ/g, 'h'],
    [/ʱ/g, 'ʰ'],
  ],
  ar: [
    [/ħ/g, 'h'],
    // Kokoro learnt the glottal stop from English "button", and says it as a t.
    [/[ʔʕ](?=[ˈˌ]?[aiu])|(?<=[aiuː.])[ʔʕ]/g, ''],
    [/[ʔʕ]/g, 'a'],
    [/χ/g, 'x'],
    [/[ˤ.]|\u032a/g, ''],
    // Without vowel marks eSpeak leaves an unknown word's consonants bare, and "a" is the likeliest vowel.
    [new RegExp(`(?<=^|\\s)(${ARABIC_CONSONANT})(?=${ARABIC_CONSONANT})`, 'g'), '$1a'],
    [new RegExp(`(${ARABIC_CONSONANT}(?:${ARABIC_CONSONANT}|ː))(?=${ARABIC_CONSONANT})`, 'g'), '$1a'],
  ],
  /** Swahili is spelled as Muslim names are, so it reads a Latin name in another script's story. */
  sw: [[/ɟ/g, 'ʤ']],
} satisfies Record<string, Rules>;

type Reader = keyof typeof READERS;

const LATIN_READERS: Record<Language, Reader> = {
  en: 'en-us',
  fr: 'fr',
  es: 'es-419',
  pt: 'pt-br',
  de: 'de',
  ar: 'sw',
  hi: 'sw',
  zh: 'sw',
};

const PUNCTUATION: Rules = [
  [/„([^“]*)“/g, '“$1”'],
  [/[«„《]\s?/g, '“'],
  [/\s?[»》]/g, '”'],
  [/[،，、]/g, ', '],
  [/[।。]/g, '. '],
  [/[؟？]/g, '? '],
  [/！/g, '! '],
  [/[؛；]/g, '; '],
  [/：/g, ': '],
  [/–| - /g, '—'],
  [/[¡¿]/g, ''],
  [/’/g, "'"],
];
const SPACING: Rules = [
  [/[\s'-]+/g, ' '],
  [/ (?=[,.;:!?…”])|(?<=“) /g, ''],
];

/** eSpeak drops punctuation, which Kokoro needs for its melody, and reads only one script at a time. */
const RUN = /([,.;:!?…—"“”]+|\p{sc=Han}+|\p{scx=Arab}[\p{scx=Arab} ]*|\p{sc=Deva}[\p{sc=Deva} ]*)/u;
const POSSESSIVE = /^'s\b/;
/** As in the French "d'Aïcha": alone, the letter would be read by its name. */
const ELISION = /(?<!\p{L})(d|l|qu)'$/iu;

export async function loadPhonemiser() {
  const espeak = new (await loadEspeak()).eSpeakNGWorker();
  let current: Reader | undefined;

  function read(text: string, reader: Reader) {
    if (reader !== current) espeak.set_voice((current = reader));
    const { code, ipa } = espeak.synthesize_ipa(text);
    if (code !== 0) throw new Error(`eSpeak could not read the text (code ${code})`);
    return rewrite(ipa, [[/\([a-z-]+\)/g, ''], ...SINGLE_SIGNS, ...READERS[reader], [/\./g, '']]);
  }

  function readRun(run: string, language: Language, british: boolean) {
    if (!/[\p{L}\p{N}]/u.test(run)) return run;
    if (/\p{sc=Han}/u.test(run)) return ` ${mandarinSounds(run)} `;
    if (/\p{sc=Arab}/u.test(run)) return ` ${read(run, 'ar')} `;
    if (/\p{sc=Deva}/u.test(run)) return ` ${read(run, 'hi')} `;
    if (!/\p{L}/u.test(run) && (language === 'ar' || language === 'hi')) return ` ${read(run, language)} `;
    return ` ${read(run, language === 'en' && british ? 'en' : LATIN_READERS[language])} `;
  }

  /** Text as the phonemes and punctuation that Kokoro reads. */
  return function phonemise(text: string, language: Language, british = false): string {
    const plain = rewrite(toAsciiDigits(text), PUNCTUATION);
    const spelled =
      language === 'zh'
        ? plain.replace(/\d/g, (digit) => '零一二三四五六七八九'.charAt(Number(digit)))
        : plain;
    let sounds = '';

    for (const stretch of lookUpSounds(spelled, language)) {
      if (stretch.sounds) {
        sounds += stretch.sounds;
        continue;
      }
      if (POSSESSIVE.test(stretch.text))
        sounds += /[szʃʤ]$/.test(sounds) ? 'ɪz' : /[ptkfθ]$/.test(sounds) ? 's' : 'z';
      const runs = stretch.text.replace(POSSESSIVE, '').replace(ELISION, '').split(RUN);
      sounds += runs.map((run) => readRun(run, language, british)).join('');
      sounds += ELISION.exec(stretch.text)?.[1]?.toLowerCase().replace('qu', 'k') ?? '';
    }
    // Outside English, Kokoro voices a quotation mark as a stray syllable.
    return rewrite(language === 'en' ? sounds : sounds.replace(/["“”]/g, ' '), SPACING)
      .normalize('NFD')
      .replace(/c\u0327/g, 'ç')
      .trim();
  };
}
