import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { withDirection } from '@/lib/i18n/bidi';
import { formatDate, formatFacts, formatList, formatNumber } from '@/lib/i18n/format';
import { matchLanguage, scriptOfName } from '@/lib/i18n/languages';
import { languages } from '@shared/enums';

afterEach(() => vi.useRealTimers());

describe('lists', () => {
  it.each(languages)('join names in %s as Intl.ListFormat does', (language) => {
    const names =
      language === 'ar' ? ['مريم', 'يوسف', 'ليلى'] : ['Maryam', 'Ibrahim', 'Hiba', 'Yusuf', 'Hiam'];
    const reference = new Intl.ListFormat(language === 'en' ? 'en-GB' : language);
    fc.assert(
      fc.property(fc.shuffledSubarray(names), (chosen) => {
        // CLDR's Hindi puts a comma before "और", which everyday Hindi does not.
        expect(formatList(chosen, language)).toBe(reference.format(chosen).replace(', और', ' और'));
      }),
      { seed: 1 },
    );
  });

  it('keep names of the other direction in order', () => {
    expect(formatList(['ليلى', 'يوسف', 'Adam'], 'en')).toBe('ليلى\u200e, يوسف\u200e and Adam');
    expect(formatFacts(['Adam', '5 دقائق'], 'ar')).toBe('Adam\u200f · 5 دقائق');
  });
});

describe('a paragraph', () => {
  it('keeps its direction when a name in another script opens it', () => {
    expect(withDirection('«Adam» يحب الحديقة', 'rtl')).toBe('\u200f«Adam» يحب الحديقة');
    expect(withDirection('ليلى loves the garden', 'ltr')).toBe('\u200eليلى loves the garden');
  });

  it('is left as it is when it already opens the right way', () => {
    expect(withDirection('مريم and Adam', 'rtl')).toBe('مريم and Adam');
    expect(withDirection('3 credits', 'ltr')).toBe('3 credits');
  });
});

it('sets a name in its own script, and a mixed line in the interface’s', () => {
  expect(['عبد الله', 'मरियम', 'ليلى and Adam', ''].map(scriptOfName)).toEqual([
    'arabic',
    'devanagari',
    undefined,
    undefined,
  ]);
});

it('follows the first of the phone’s languages that the app speaks', () => {
  expect(matchLanguage(['ur-PK', 'AR-eg', 'en'])).toBe('ar');
  expect(matchLanguage(['zh-Hans-CN'])).toBe('zh');
  expect(matchLanguage(['pt_BR'])).toBe('pt');
  expect(matchLanguage(['tr'])).toBe('en');
});

it('names the year only for another year’s date', () => {
  vi.useFakeTimers({ now: new Date('2030-06-15T12:00:00') });
  expect(formatDate('2030-03-05T12:00:00', 'en')).toBe('Mar 5');
  expect(formatDate('2029-03-05T12:00:00', 'fr')).toBe('5 mars 2029');
  expect(formatDate('2030-03-05T12:00:00', 'ar')).toBe('5 مارس');
});

it('writes decimals the language’s way', () => {
  expect([formatNumber(1.25, 'en'), formatNumber(1.25, 'de')]).toEqual(['1.25', '1,25']);
});
