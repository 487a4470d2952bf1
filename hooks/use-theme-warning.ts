import { useEffect, useEffectEvent } from 'react';

import { hasCode } from '@/lib/api/api-error';
import type { Choices } from '@/lib/stories/choices';
import { contentCheckSchema } from '@shared/contracts/content-checks';
import { tidyText } from '@shared/text';

import { useContentCheck } from './use-content-check';
import { useErrorText } from './use-error-text';

const TYPING_PAUSE_MS = 800;

/** Why the server would refuse this theme, so that a parent hears it before the last step. */
export function useThemeWarning({ theme, language }: Choices, childNames: string[]): string | undefined {
  const { errorText } = useErrorText();
  const { mutate, error, variables } = useContentCheck();
  const text = tidyText(theme);

  const ask = useEffectEvent(() => {
    const check = contentCheckSchema.safeParse({ field: 'theme', text, language, childNames });
    if (check.success) mutate(check.data);
  });
  useEffect(() => {
    if (!text) return;
    const timer = setTimeout(() => ask(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return variables?.text === text && hasCode(error, 'content_rejected') ? errorText(error) : undefined;
}
