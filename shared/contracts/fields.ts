import { z } from 'zod';

import { limits, MAILED_CODE_DIGITS } from '../limits';
import { countCharacters, tidyText, toAsciiDigits } from '../text';

/** Each rule's message is one of these keys, which the app translates. */
export const fieldProblems = [
  'required',
  'too_short',
  'too_long',
  'out_of_range',
  'bad_characters',
  'bad_email',
  'bad_code',
  'repeated',
] as const;
type FieldProblem = (typeof fieldProblems)[number];

const problem = (error: FieldProblem) => ({ error, abort: true });

/** Marks and spaces are not counted, so this bounds the raw text before any work is done on it. */
const RAW_UNITS_PER_CHARACTER = 8;

/** PostgreSQL refuses NUL, and a lone surrogate has no UTF-8 form. */
const isStorable = (text: string) => !/[\p{Cc}\p{Cs}]/u.test(text);

export function typedText({ min, max }: { min: number; max: number }) {
  return z
    .string(problem('required'))
    .max(max * RAW_UNITS_PER_CHARACTER, problem('too_long'))
    .overwrite(tidyText)
    .refine(isStorable, problem('bad_characters'))
    .refine((text) => countCharacters(text) >= min, problem('required'))
    .refine((text) => countCharacters(text) <= max, problem('too_long'))
    .describe(`${min} to ${max} characters, counted after trimming, without combining marks.`);
}

/** A whole number, or its digits in any script. */
export function typedNumber({ min, max }: { min: number; max: number }) {
  const outOfRange = problem('out_of_range');
  const digits = z
    .string()
    .overwrite((text) => toAsciiDigits(tidyText(text)))
    .regex(/^\d+$/, outOfRange)
    .transform(Number);
  return z
    .union([z.number(outOfRange), digits], outOfRange)
    .pipe(z.int(outOfRange).min(min, outOfRange).max(max, outOfRange));
}

export function distinctList(item: z.ZodType<string, string>, { min, max }: { min: number; max: number }) {
  return z
    .array(item)
    .min(min, problem('required'))
    .max(max, problem('too_long'))
    .refine((items) => new Set(items).size === items.length, problem('repeated'));
}

export const idField = z.uuid().toLowerCase();
export const timestampField = z.iso.datetime();

export const emailField = z
  .string(problem('required'))
  .max(320, problem('too_long'))
  .overwrite((text) => toAsciiDigits(tidyText(text.normalize('NFKC'))).toLowerCase())
  .min(1, problem('required'))
  .regex(z.regexes.email, problem('bad_email'));

const passwordLength = (text: string) => [...text].length;

export const currentPasswordField = z
  .string(problem('required'))
  .min(1, problem('required'))
  .max(limits.password.max * RAW_UNITS_PER_CHARACTER, problem('too_long'))
  .normalize('NFC')
  .refine(isStorable, problem('bad_characters'));

export const newPasswordField = currentPasswordField
  .refine((text) => passwordLength(text) >= limits.password.min, problem('too_short'))
  .refine((text) => passwordLength(text) <= limits.password.max, problem('too_long'))
  .describe(`${limits.password.min} to ${limits.password.max} characters in any script.`);

export const mailedCodeField = z
  .string(problem('required'))
  .max(64, problem('bad_code'))
  .overwrite((text) => toAsciiDigits(tidyText(text)).replace(/[ -]/g, ''))
  .regex(new RegExp(`^\\d{${MAILED_CODE_DIGITS}}$`), problem('bad_code'));
