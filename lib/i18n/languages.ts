import type { Script } from '@/constants/typography';
import { type Language, languages } from '@shared/enums';

/** Each in its own words, so that a parent finds theirs whatever the interface shows. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  ar: 'العربية',
  fr: 'Français',
  es: 'Español',
  pt: 'Português',
  de: 'Deutsch',
  hi: 'हिन्दी',
  zh: '中文',
};

const scripts: Partial<Record<Language, Script>> = { ar: 'arabic', hi: 'devanagari', zh: 'han' };

export const scriptOf = (language: Language): Script => scripts[language] ?? 'latin';

/** For a name that stands alone in a script other than the interface's. */
export function scriptOfName(text: string): Script | undefined {
  if (/^[\u0600-\u06ff][\u0600-\u06ff -]*$/.test(text)) return 'arabic';
  if (/^[\u0900-\u097f][\u0900-\u097f -]*$/.test(text)) return 'devanagari';
}

/** The first of these BCP 47 tags that the app speaks, or English. */
export function matchLanguage(tags: readonly string[]): Language {
  const codes = tags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]);
  return codes.flatMap((code) => languages.filter((language) => language === code))[0] ?? 'en';
}
