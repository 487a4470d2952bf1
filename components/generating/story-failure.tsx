import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/ui/offline-banner';
import { EmptyState } from '@/components/ui/states';
import { useOnline } from '@/hooks/use-online';
import { useRetryStory } from '@/hooks/use-retry-story';
import type { StorySummary } from '@shared/contracts/stories';

export function StoryFailure({ story }: { story: StorySummary | undefined }) {
  const { t } = useTranslation(['create', 'common']);
  const online = useOnline();
  const { retry, isPending } = useRetryStory();
  return (
    <>
      <EmptyState
        icon="nights-stay"
        title={t('generating.failed')}
        message={t('generating.failedHint')}
        action={{
          label: t('common:actions.retry'),
          loading: isPending,
          disabled: !online || !story,
          onPress: () => story && retry(story),
        }}
      />
      <OfflineBanner />
    </>
  );
}
