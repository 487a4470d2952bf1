import { foldForSearch } from '@shared/text';

import lookalikes from '@/data/safety/lookalikes.json';

/** A word of the text. A Chinese character counts as one, and so does a pause, such as a dash. */
export interface Word {
  typed: string;
  /** Without case, accents or vowel marks. */
  plain: string;
  sentence: number;
}

export const CHINESE_CHARACTERS_PER_WORD = 5 / 3;

const LOOKALIKES = new Map(
  Object.values(lookalikes)
    .flatMap((lines) => lines.join(' ').split(' '))
    .map((pair) => [pair.charAt(0), pair.charAt(1)]),
);

const LETTER = String.raw`(?:(?!\p{sc=Han})[\p{L}\p{M}\p{N}])`;
/** Signs inside a word may stand for letters: s@lope, sh!t, m*rde, f***. */
const WORD = String.raw`[$@]?${LETTER}+(?:(?:[*#@$]+|!(?=\p{Ll}))${LETTER}+)*[*$]*`;
const PIECE = new RegExp(String.raw`(\p{sc=Han}|[—،]|(?<=\p{sc=Han})[,、;:]|${WORD})|[.!?。؟।\n]`, 'gu');

const SPACED_LETTERS =
  /(?<![\p{L}\p{M}\p{N}'*])[a-zء-ي](?:([ ._-])[a-zء-ي](?:\1[a-zء-ي])+|\.[a-z])(?![\p{L}\p{M}\p{N}'*])/giu;
const DOTTED_SYLLABLES = /(?<![\p{L}\p{M}])(?:[अ-ह]\p{M}*\.){2,}[अ-ह]\p{M}*(?![\p{L}\p{M}])/gu;
/** A bracket such as (21:30) after a quotation is a chapter and verse, and not a time. */
const BARE_CITATION = /(?<=["”“»]\.? ?)[([](?=\p{Nd}{1,3} ?: ?\p{Nd})/gu;
const BRACKETED_INITIALS = /\( ?[a-z]{2,4}\.? ?\)/gi;
/** These full stops end no sentence: "Hz. Ali", "Av. Brasil", "Hauptstr. 12". */
const ABBREVIATING_STOP = /(?<=\b(?:hz|st|av|avda))\.|\.(?= ?\d)/gi;
/** Keeps `"Trust in Allah," said Mama` from reading as "Allah said". */
const END_OF_SPEECH = /,["'”]|[!?] ?["'“”»](?=,? \p{Ll})|["“],|[”»–]/gu;
const ELISION = /(?<!\p{L})(\p{L}{0,5}qu|[cdjlmnst])'|'(?=(?:s|ll|re)(?!\p{L}))/giu;
const EMPHASIS = /(?<![\p{L}*])\*{1,3}([^*\n]{1,200})\*{1,3}(?![\p{L}*])/gu;

/** Removes what cannot be seen, and gives wide or decorative letters their usual form. */
export function unveil(text: string): string {
  return text.normalize('NFKC').replace(/\p{Default_Ignorable_Code_Point}|\u0640/gu, '');
}

/** Most words have nothing to fold. */
const ALREADY_PLAIN = /^[a-z\u0627\u0628\u062a-\u063a\u0641-\u0648\u064a]*$/i;

export function plainSpelling(word: string): string {
  if (ALREADY_PLAIN.test(word)) return word.toLowerCase();
  return foldForSearch(word).replace(/[^ -~]/g, (letter) => LOOKALIKES.get(letter) ?? letter);
}

/** "l'ange" and "Prophet's" are two words each; "Qur'an" is one. */
export function settleApostrophes(text: string): string {
  return text
    .replace(/[‘’ʼʻʾʿ`]/g, "'")
    .replace(ELISION, '$1 ')
    .replaceAll("'", '');
}

export function splitWords(text: string): Word[] {
  const visible = unveil(text);
  // Capitals tell the honorific in "Nuh (as)" from the word "as", so a shouted text loses its own.
  const prepared = settleApostrophes(
    (/\p{Ll}/u.test(visible) ? visible : visible.toLowerCase())
      .replace(EMPHASIS, '$1')
      .replaceAll('’', "'")
      .replace(BARE_CITATION, ' Quran ')
      .replace(END_OF_SPEECH, '—')
      .replace(ABBREVIATING_STOP, ' ')
      .replace(SPACED_LETTERS, (letters) => letters.replace(/[ ._-]/g, '').toUpperCase())
      .replace(DOTTED_SYLLABLES, (syllables) => syllables.replaceAll('.', ''))
      .replace(BRACKETED_INITIALS, (initials) => initials.replace('.', '').toUpperCase()),
  );

  const words: Word[] = [];
  let sentence = 0;
  for (const [, typed] of prepared.matchAll(PIECE)) {
    if (typed) words.push({ typed, plain: plainSpelling(typed), sentence });
    else sentence += 1;
  }
  return words;
}

export const isChinese = (text: string) => /\p{sc=Han}/u.test(text);
