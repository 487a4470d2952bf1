import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { countCharacters, foldForSearch, tidyText, toAsciiDigits } from '@shared/text';

const seeded = { seed: 7, numRuns: 300 };
const anyText = fc.string({ unit: 'grapheme' });

describe('typed text', () => {
  it.each(['١٤', '۱۴', '१४', '１４'])('reads %s as 14', (digits) => {
    expect(toAsciiDigits(digits)).toBe('14');
  });

  it('loses pasted direction marks, line ends and doubled spaces', () => {
    expect(tidyText('\u200f  Loves\r\n\r\nher\u00a0 cat\t')).toBe('Loves her cat');
  });

  it('keeps the joiner that Persian spelling needs', () => {
    expect(tidyText('علی\u200cرضا')).toBe('علی\u200cرضا');
  });

  it('is tidy after one pass', () => {
    fc.assert(
      fc.property(anyText, (text) => tidyText(tidyText(text)) === tidyText(text)),
      seeded,
    );
  });
});

describe('counting characters', () => {
  it.each([
    ['مُحَمَّد', 4],
    ['Zoe\u0308', 3],
    ['  Isa ', 3],
    ['𠮷祥', 2],
  ])('counts %s as %i', (text, count) => {
    expect(countCharacters(text)).toBe(count);
  });

  it('does not depend on outer spaces or on how accents are encoded', () => {
    fc.assert(
      fc.property(
        anyText,
        (text) => countCharacters(`a${text.normalize('NFD')}\n`) === countCharacters(`  a${text}`),
      ),
      seeded,
    );
  });
});

describe('folding for search', () => {
  it.each([
    ['AÏCHA', 'aicha'],
    ['إِبْرَاهِيم', 'ابراهيم'],
    ['آمنة', 'امنه'],
    ['مـريـم', 'مريم'],
    ['Qana’ah', 'qanaah'],
    ['Abdul-Rahman', 'abdul  rahman'],
    ['Großzügigkeit', 'grosszugigkeit'],
    ['ज़ैनब', 'जैनब'],
  ])('finds %s by %s', (stored, typed) => {
    expect(foldForSearch(typed)).toBe(foldForSearch(stored));
  });

  it('tells Hindi words apart by their vowels', () => {
    expect(foldForSearch('दिल')).not.toBe(foldForSearch('दाल'));
  });
});
