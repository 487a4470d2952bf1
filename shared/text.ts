/** The zero of each digit run that parents type: Arabic-Indic, Persian, Devanagari, full-width. */
const DIGIT_ZEROS = [0x0660, 0x06f0, 0x0966, 0xff10];

export function toAsciiDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹०-९０-９]/g, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - Math.max(...DIGIT_ZEROS.filter((zero) => zero <= code)));
  });
}

/** Direction marks and zero-width spaces ride along with pasted text. Joiners stay: scripts need them. */
const INVISIBLE = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Text as it is stored: composed, on one line, with single spaces. */
export function tidyText(text: string): string {
  return text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** What a parent would count: vowel marks, accents and joiners are free. */
export function countCharacters(text: string): number {
  return [...tidyText(text).replace(/\p{M}|\u200c|\u200d/gu, '')].length;
}

const LETTER_FOLDS: Record<string, string> = {
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ة: 'ه',
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ı: 'i',
  ς: 'σ',
};

/** Accents, Arabic vowel marks, tatweel and the nukta. Devanagari vowel signs spell the word, so they stay. */
const OPTIONAL_MARKS =
  /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u093c]|\u0640|\u200c|\u200d/g;

/** The form in which a query and its target are compared. */
export function foldForSearch(text: string): string {
  return tidyText(
    toAsciiDigits(text)
      .normalize('NFKD')
      .toLowerCase()
      .replace(OPTIONAL_MARKS, '')
      .replace(/[^ -~]/g, (letter) => LETTER_FOLDS[letter] ?? letter)
      .replace(/['‘’ʼʻʾʿ`]/g, '')
      .replace(/[-‐]/g, ' '),
  );
}
