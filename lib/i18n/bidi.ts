import type { Direction } from '@shared/direction';

const MARKS = { ltr: '\u200e', rtl: '\u200f' };
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

function opensAgainst(text: string, direction: Direction): boolean {
  const firstLetter = /\p{L}/u.exec(text)?.[0];
  return firstLetter !== undefined && RIGHT_TO_LEFT_LETTER.test(firstLetter) !== (direction === 'rtl');
}

/** Android takes a paragraph's direction from its first letter, so a Latin name would flip an Arabic one. */
export const withDirection = (text: string, direction: Direction) =>
  opensAgainst(text, direction) ? MARKS[direction] + text : text;

/** Keeps a name in another script from dragging the names, commas or numbers beside it out of order. */
export const fenced = (text: string, direction: Direction) =>
  opensAgainst(text, direction) ? text + MARKS[direction] : text;
