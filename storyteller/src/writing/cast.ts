import type { Gender, Language } from '@shared/enums';

export interface Character {
  name: string;
  gender: Gender;
}

/** Who a sentence is about: one character or several. */
export interface Subject {
  name: string;
  /** The names without a last "and", for a title that adds its own. */
  listed: string;
  /** Each pair is "masculine/feminine", or one form for both. Without a dual, two take the plural. */
  form(singular: string, plural?: string, dual?: string): string;
}

export function subjectOf(characters: readonly Character[], language: Language): Subject {
  const feminine = characters.every(({ gender }) => gender === 'girl');
  const names = characters.map(({ name }) => name);
  return {
    name: new Intl.ListFormat(language).format(names),
    listed: names.join(', '),
    form(singular, plural = singular, dual = plural) {
      const [masculine = '', other = masculine] = ([singular, dual][characters.length - 1] ?? plural).split(
        '/',
      );
      return feminine ? other : masculine;
    },
  };
}
