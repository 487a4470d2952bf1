import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  emailField,
  mailedCodeField,
  newPasswordField,
  typedNumber,
  typedText,
} from '@shared/contracts/fields';
import { limits } from '@shared/limits';

const problemOf = (field, input) => field.safeParse(input).error?.issues[0].message;
const name = typedText(limits.childName);
const age = typedNumber(limits.childAge);

describe('a text field', () => {
  it.each([
    ['   ', 'required'],
    [undefined, 'required'],
    ['a'.repeat(31), 'too_long'],
    [`a${'\u0301'.repeat(5000)}`, 'too_long'],
    ['Mar\0yam', 'bad_characters'],
    ['Mar\ud800yam', 'bad_characters'],
  ])('names what is wrong (%#)', (input, problem) => {
    expect(problemOf(name, input)).toBe(problem);
  });

  it('accepts a name by its letters, whatever its script and marks', () => {
    const letter = fc.constantFrom('a', 'e\u0301', 'مُ', 'दी', '安', "'", '-');
    fc.assert(
      fc.property(fc.array(letter, { minLength: 1, maxLength: 60, size: 'max' }), (letters) => {
        expect(name.safeParse(` ${letters.join('')} `).success).toBe(letters.length <= 30);
      }),
      { seed: 7 },
    );
  });
});

describe('a number field', () => {
  it.each([7, '7', ' 07 ', '٧', '७', '７'])('reads %s as 7', (input) => {
    expect(age.parse(input)).toBe(7);
  });

  it.each([0, 15, 2.5, '', 'seven', '1e1', '-3', null])('refuses %s', (input) => {
    expect(problemOf(age, input)).toBe('out_of_range');
  });
});

describe('sign-in fields', () => {
  it('ignores the case, width and outer spaces of an address', () => {
    expect(emailField.parse(' Parent＠Example.COM\n')).toBe('parent@example.com');
  });

  it('keeps every character of a password, spaces too', () => {
    expect(newPasswordField.parse(' two  words ')).toBe(' two  words ');
  });

  it('measures a password in characters', () => {
    expect(problemOf(newPasswordField, '𠮷'.repeat(7))).toBe('too_short');
    expect(problemOf(newPasswordField, '𠮷'.repeat(128))).toBeUndefined();
    expect(problemOf(newPasswordField, 'a'.repeat(129))).toBe('too_long');
  });

  it('reads a code as it is typed or pasted', () => {
    expect(mailedCodeField.parse(' ١٢٣ ٤٥٦ ')).toBe('123456');
    expect(problemOf(mailedCodeField, '12345')).toBe('bad_code');
  });
});
