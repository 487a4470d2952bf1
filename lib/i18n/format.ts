import { directionOf } from '@shared/direction';
import type { Language } from '@shared/enums';

import { fenced } from './bidi';

/** Hermes has no Intl.ListFormat. */
const listWords: Record<Language, { between: string; beforeLast: string }> = {
  en: { between: ', ', beforeLast: ' and ' },
  ar: { between: ' و', beforeLast: ' و' },
  fr: { between: ', ', beforeLast: ' et ' },
  es: { between: ', ', beforeLast: ' y ' },
  pt: { between: ', ', beforeLast: ' e ' },
  de: { between: ', ', beforeLast: ' und ' },
  hi: { between: ', ', beforeLast: ' और ' },
  zh: { between: '、', beforeLast: '和' },
};

/** Spanish says "e" before the sound of an i: "Maryam e Ibrahim". */
const SPANISH_I_SOUND = /^([ií]|h[ií](?![ae]))/i;

export function formatList(items: readonly string[], language: Language): string {
  const parts = items.map((item) => fenced(item, directionOf(language)));
  const last = parts.pop() ?? '';
  if (parts.length === 0) return last;
  const { between, beforeLast } = listWords[language];
  return parts.join(between) + (language === 'es' && SPANISH_I_SOUND.test(last) ? ' e ' : beforeLast) + last;
}

/** Separate facts on one line: "Maryam · 5 min". */
export const formatFacts = (facts: readonly string[], language: Language) =>
  facts.map((fact) => fenced(fact, directionOf(language))).join(' · ');

/** Counts and clock times use Western digits in every language, so dates and decimals do too. */
const localeOf = (language: Language) => `${language}-u-nu-latn`;

export const formatNumber = (value: number, language: Language) => value.toLocaleString(localeOf(language));

/** Making a format costs far more than using it, and every library row has a date. */
const dateFormats: Record<string, Intl.DateTimeFormat> = {};

/** The year is left out while it is this one. */
export function formatDate(iso: string, language: Language): string {
  const date = new Date(iso);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  const format = (dateFormats[`${language} ${year}`] ??= new Intl.DateTimeFormat(localeOf(language), {
    day: 'numeric',
    month: 'short',
    year,
  }));
  return format.format(date);
}
