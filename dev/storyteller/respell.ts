import type { Language } from '@shared/enums';

/** eSpeak starts the English "Bismillah" with "bye", and reads "ll" as "y" in Spanish and French. */
const respellings: Partial<Record<Language, [written: RegExp, spoken: string][]>> = {
  en: [
    [/Bismillah/g, 'Biss-millah'],
    [/Alhamdulillah/g, 'Al-humdoo-lillah'],
    [/SubhanAllah/g, 'Soob-haan Allah'],
  ],
  fr: [[/illah\b/g, 'ilah']],
  es: [[/llah\b/g, 'lá']],
};

/** The text as eSpeak must see it to say the phrases of faith properly. */
export const respell = (text: string, language: Language) =>
  (respellings[language] ?? []).reduce((result, [written, spoken]) => result.replace(written, spoken), text);
