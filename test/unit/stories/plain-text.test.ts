import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { plainParagraphs, plainTitle } from '@/server/stories/plain-text';

describe('a writer’s text', () => {
  it.each([
    ['## The **Quiet** _Garden_', ['The Quiet Garden']],
    ['She smiled 😊. The family 👨‍👩‍👧 waved 👋🏽, by a flag 🇲🇦 ❤️', ['She smiled. The family waved, by a flag']],
    ['> A [lantern](https://example.com) <b>glowed</b>', ['A lantern glowed']],
    ['**Never closed', ['Never closed']],
    ['One\r\nline\r\n\r\n* * *\n\nTwo\u0000\ud800', ['One line', 'Two']],
    ['小明说：**你好**！🌙', ['小明说：你好！']],
    ['✨ --- ✨', []],
    [
      '— Bonsoir ! dit Aïcha ... « Tu dors ? »',
      ['— Bonsoir\u00a0! dit Aïcha ... «\u00a0Tu dors\u00a0?\u00a0»'],
    ],
  ])('%j is shown as %j', (markdown, paragraphs) => {
    expect(plainParagraphs(markdown)).toEqual(paragraphs);
  });

  it.each([
    'Sie sagte: »Gute Nacht!« und ging.',
    '—¿Vienes? —preguntó Sa’d.',
    'قَالَتْ مَرْيَمُ: «الحَمْدُ لله»، ثم نامت.',
    'क्‍ष और ज़ारा।',
    'Sa`d waved.',
  ])('leaves plain writing as it is: %s', (text) => {
    expect(plainParagraphs(text)).toEqual([text.normalize()]);
  });

  it.each([
    ['# "The Lantern" 🌙', 'The Lantern'],
    ['《小灯笼》', '小灯笼'],
    ['« La lanterne »', 'La lanterne'],
    ['“Please” and “Thank You”', '“Please” and “Thank You”'],
  ])('the title %s becomes %s', (markdown, title) => {
    expect(plainTitle(markdown)).toBe(title);
  });

  it('always comes out storable, on one line, and free of markup and emoji', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('*', '# ', '\n', '\n\n', '🌙', '\0', 'word '),
    );
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        for (const text of plainParagraphs(pieces.join(''))) {
          expect(text).not.toMatch(/[*#\p{Cc}\p{Cs}\p{Extended_Pictographic}]|^\s|\s$|^$/u);
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
