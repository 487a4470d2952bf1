import { useTranslation } from 'react-i18next';

import { formatList } from '@/lib/i18n/format';
import { useLanguage } from '@/lib/i18n/i18n';
import type { StorySummary } from '@shared/contracts/stories';

/** A story without a title yet is named after its children, in the interface's language. */
export function useStoryTitle(story: StorySummary) {
  const { t } = useTranslation('library');
  const names = formatList(
    story.childSnapshot.map(({ name }) => name),
    useLanguage(),
  );
  return {
    names,
    title: story.title || t('story.untitled', { names }),
    language: story.title ? story.language : undefined,
  };
}
