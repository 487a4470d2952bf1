import type { Language } from '@shared/enums';

interface NamedChild {
  name: string;
  spokenName: string;
}

/** What a writer may add to a name or leave off: accents, Arabic vowel marks, tatweel and the nukta. */
const MARK = String.raw`[\u0300-\u036f\u064b-\u065f\u0670\u0640\u093c]`;
/** Chinese has no spaces, so its characters never continue a word. */
const WORD_LETTER = String.raw`[[\p{L}\p{M}]--\p{sc=Han}]`;
/** The words "and", "so", "with", "to" and "like" are written onto the name. */
const ARABIC_PREFIXES = `(?:[وف]${MARK}*)?(?:[بلك]${MARK}*)?`;
/** After "to", a name's article loses its alef: الحسن, للحسن. */
const ARABIC_ARTICLE = `(?:ا${MARK}*|(?<=ل${MARK}*))`;
/** Endings that take no apostrophe: the German possessive and the Arabic accusative. */
const ENDINGS: Partial<Record<Language, string>> = { de: 's?', ar: '(?:\u064bا|ا\u064b)?' };

function letterPattern(letter: string): string {
  if (/['’ʼ]/.test(letter)) return "['’ʼ]";
  return `\\u{${letter.codePointAt(0)?.toString(16)}}${MARK}*`;
}

function namePattern(name: string): string {
  const bare = name.normalize('NFD').replace(new RegExp(`(?<!^)${MARK}`, 'gv'), '');
  const letters = [...bare].map(letterPattern);
  return (name.startsWith('ال') ? letters.with(0, ARABIC_ARTICLE) : letters).join('');
}

const isLowerCase = (text: string) => text === text.toLowerCase();
const isArabic = (letter = '') => /\p{scx=Arabic}/u.test(letter);

/** Gives a function that puts each child's "say it like" spelling in place of every mention. */
export function spokenNameSwapper(children: NamedChild[], language: Language): (text: string) => string {
  if (!children.some((child) => child.spokenName)) return (text) => text;
  // Every child takes part, longest first, so that "Ali" is never found inside a sibling's "Ali Reza".
  const named = children.toSorted((a, b) => b.name.length - a.name.length);
  const names = named.map((child) => `(${namePattern(child.name)})`).join('|');
  const mentions = new RegExp(
    `(?<=(?<!${WORD_LETTER})${ARABIC_PREFIXES})(?:${names})(?=${ENDINGS[language] ?? ''}(?!${WORD_LETTER}))`,
    'giv',
  );
  const words = new Intl.Segmenter(language, { granularity: 'word' });

  function spokenForm({ 0: mention, index, input }: RegExpExecArray, child?: NamedChild): string {
    if (!child?.spokenName) return mention;
    // "hope" is not Hope, and the 明 of 明天 is not a child called 明.
    if (isLowerCase(mention) && !isLowerCase(child.name)) return mention;
    if (/^\p{sc=Han}$/u.test(mention) && words.segment(input).containing(index)?.segment !== mention)
      return mention;
    if (child.name.startsWith('ال') && mention.startsWith('ل'))
      return child.spokenName.replace(/^ا(?=ل)/, '');
    const followsPrefix = /[\p{L}\p{M}]/u.test(input.charAt(index - 1)) && isArabic(input[index - 1]);
    return followsPrefix && !isArabic(child.spokenName[0]) ? ` ${child.spokenName}` : child.spokenName;
  }

  return (text) => {
    const source = text.normalize('NFD');
    let spoken = '';
    let copied = 0;
    for (const match of source.matchAll(mentions)) {
      const child = named.find((_, position) => match[position + 1] !== undefined);
      spoken += source.slice(copied, match.index) + spokenForm(match, child);
      copied = match.index + match[0].length;
    }
    return (spoken + source.slice(copied)).normalize('NFC');
  };
}
