import { findPhoneNumbersInText } from 'libphonenumber-js';
import { find as findLinks } from 'linkifyjs';

import { toAsciiDigits } from '@shared/text';

import type { Matches } from './matcher';
import { vocabularies } from './vocabulary';
import { plainSpelling, unveil } from './words';

/** Each file lists its words for zero to nine in order. */
const DIGIT_WORDS = new Map(
  Object.values(vocabularies).flatMap(({ digits }) =>
    digits
      .flatMap((line) => line.split(', '))
      .flatMap((spellings, digit) =>
        spellings.split('/').map((word) => [plainSpelling(word), String(digit)] as const),
      ),
  ),
);

/** Digits enough to dial. Shorter numbers are common, so they count only beside a word such as "call". */
const PHONE_DIGITS = { alone: 9, announced: 7 };

const DIGIT_RUN = /\d(?:[ ()./_–—-]{0,3}\d)+/g;
const DATE_OR_YEARS =
  /(?<![\d./-])(?:[0-3]?\d([./-])[0-3]?\d\1(?:19|20)?\d\d|(?:19|20)\d\d(?:([./-]?)[01]\d\2[0-3]\d|([./-])1?\d\3[0-3]?\d|(?: ?[ /–-] ?(?:19|20)\d\d)+))(?![./-]?\d)/g;
const ROUND_NUMBER = /^[1-9]\d{0,2}(?:(?:[ .]\d{3})*[ .]000|\d?0{4,})$/;
/** Indian, Chinese and Brazilian mobiles, however round or regular. */
const MOBILE = /^(?!\d0+$)(?:[6-9]\d{9}|1[3-9]\d{9}|[1-9]{2}9\d{8})$/;
const DECIMAL = /^\d\.\d+$/;

/** A missing space makes "pintar.es" or "bed.so" look like a site; these endings are not words. */
const SITE_ENDING =
  /\/|\.(?:com?\.\w\w|com|org|net|edu|gov|info|io|app|xyz|biz|tv|fr|uk|br|pt|cn|mx|pk|ae|eg|dz|ch)$/i;
const HANDLE =
  /(?<![a-z\d])@[a-z_][\w.]{2,}|(?<![\p{L}\d])@\p{L}{2,}|[\w.]{2} ?@ ?[a-z\d-]{2,30} ?[.,] ?(?:com?|org|net|fr|de|es|cn)\b|\w ?@ ?(?:gmail|hotmail|yahoo|outlook)/iu;
/** "com", "de" and "in" are words too, so they end a spaced-out link only when no Latin word follows. */
const SPACED_LINK =
  /\bw ?w ?w ?\. ?\w|\w ?\. ?(?:com?|org|net) ?\. ?(?:br|uk|mx|cn|in|ar|au|pk)\b|[a-z\d]{3} \. ?(?:org\b|\w\w ?\/|(?:com|net|info|io|fr|de|es|in|cn)(?! ?[\p{sc=Latin}\d]))/iu;
const USER_NAME = /[a-z\d]_[a-z\d]|[a-z.]{3}-?\d{2}|[a-z]#?\d{4}|[a-z]{2}\.[a-z]{3}|: ?[a-z][\w.]{3,30}$/i;
const POSTCODES = {
  british: /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b/,
  american: /, [A-Z]{2} \d{5}\b/,
  canadian: /\b[A-Z]\d[A-Z] \d[A-Z]\d\b/,
  european: /, \d{5}(?<!000) \p{Lu}/u,
  brazilian: /\b\d{5}-\d{3}\b/,
  indian: /[\p{L}\p{M}] ?- ?[1-8]\d{5}(?<!000)\b/u,
};
/** "H.No. 12-2-831" and "C/ Mayor 5", whose signs the vocabularies do not see. */
const ABBREVIATED_ADDRESS =
  /\b[HDhd]\. ?[Nn]o[.: -]{0,3}\d|\b[Cc]\/ ?\p{Lu}[\p{L} ]{2,30},? \d|म\. ?नं[. ]{0,2}\d/u;
/** A number that counts nothing: a pause, a postcode or a town comes next. */
const BARE_NUMBER =
  /\b\d{1,4}[a-z]?(?= ?(?:$|[,.;!?)](?!\d)|[(–-] ?\p{Lu})| \d{4,5}\b| (?:in|en|em|à) \p{Lu})|\d+(?=،)/gu;

/** Counting, up or down and in any even step, or a times table. */
function isCounting(run: string): boolean {
  const numbers = (/\D/.test(run) ? run.split(/\D+/) : [...run.replace(/10$/, '')]).map(Number);
  const steps = numbers.slice(1).map((number, at) => number - (numbers[at] ?? 0));
  const even = steps.filter(
    (step, at) => step === steps[0] || step === numbers[at] || step === numbers[at - 1],
  );
  return steps.length >= 2 && even.length > steps.length * 0.7;
}

function hasPhoneNumber(text: string, matches: Matches): boolean {
  if (text.includes('+') && findPhoneNumbersInText(text).length > 0) return true;

  const announced = matches.has('phone');
  const spelledOut = matches.words
    .map(({ plain }) => DIGIT_WORDS.get(plain) ?? (/^\d$/.test(plain) ? plain : ','))
    .join(' ');
  const runs = `${text.replace(DATE_OR_YEARS, ',')},${spelledOut}`.match(DIGIT_RUN) ?? [];
  return runs.some((run) => {
    const enough =
      announced || /^\d{3,4}-\d{4}(?<!00)$/.test(run) ? PHONE_DIGITS.announced : PHONE_DIGITS.alone;
    if (run.replace(/\D/g, '').length < enough) return false;
    if (/^0\d/.test(run) || MOBILE.test(run) || (announced && /\d{7}/.test(run))) return true;
    if (isCounting(run)) return matches.has('numberIs');
    return !ROUND_NUMBER.test(run) && !DECIMAL.test(run);
  });
}

function hasLink(text: string, matches: Matches): boolean {
  if (/https?:\/\//i.test(text) || SPACED_LINK.test(text)) return true;
  if (!/[.:]\S/.test(text)) return false;
  // Chinese puts no space around a link.
  return findLinks(text.replace(/[^\p{sc=Latin} -~]/gu, ' ')).some(
    ({ type, value }) =>
      type === 'email' || SITE_ENDING.test(value) || /\w-\w/.test(value) || matches.has('website'),
  );
}

function hasAddress(text: string, matches: Matches): boolean {
  if ([...Object.values(POSTCODES), ABBREVIATED_ADDRESS].some((form) => form.test(text))) return true;
  const bare = new Set<string | undefined>(text.match(BARE_NUMBER));
  return matches.find('numberedStreet').some(({ last }) => bare.has(matches.words[last]?.plain));
}

export function hasContactDetails(typed: string, matches: Matches): boolean {
  const text = toAsciiDigits(unveil(typed))
    .replace(/ ?[([{]at[)\]}] ?/gi, '@')
    .replace(/ ?[([{](?:\.|dot)[)\]}] ?|(?<=\w)。(?=com|cn|net|org)/gi, '.');
  return (
    matches.has('contact') ||
    HANDLE.test(text) ||
    hasAddress(text, matches) ||
    (USER_NAME.test(text) && matches.has('platform')) ||
    hasLink(text, matches) ||
    hasPhoneNumber(text, matches)
  );
}
