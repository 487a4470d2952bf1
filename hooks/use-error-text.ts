import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ApiError } from '@/lib/api/api-error';
import { errorBodySchema } from '@shared/contracts/errors';
import { fieldProblems } from '@shared/contracts/fields';
import { rejectionReasons } from '@shared/enums';
import { MAILED_CODE_DIGITS } from '@shared/limits';

const knownProblem = z.enum([...fieldProblems, ...rejectionReasons]);
const knownCode = errorBodySchema.shape.error.shape.code.catch('invalid_request');
const NEEDS_RANGE: string[] = ['too_short', 'too_long', 'out_of_range'];

export function useErrorText() {
  const { t } = useTranslation('errors');

  /** Words for a zod rule's message or a server's `reason` or `code`. `range` is the field's entry in `limits`. */
  function problemText(problem: string | undefined, range?: { min: number; max: number }) {
    if (problem === undefined) return undefined;
    const known = knownProblem.safeParse(problem).data;
    if (!known || (NEEDS_RANGE.includes(known) && !range)) return t(`codes.${knownCode.parse(problem)}`);
    return t(`problems.${known}`, { min: range?.min, max: range?.max, digits: MAILED_CODE_DIGITS });
  }

  /** Words for anything that a request threw. */
  function errorText(error: unknown): string {
    if (!(error instanceof ApiError)) return t('codes.internal');
    return problemText(error.reason) ?? t(`codes.${error.code}`);
  }

  return { errorText, problemText };
}
