import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { EmptyState, OfflineState, PendingState } from '@/components/ui/states';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOnline } from '@/hooks/use-online';
import { useStory } from '@/hooks/use-story';
import { hasCode } from '@/lib/api/api-error';
import type { Story } from '@shared/contracts/stories';

interface StoryGateProps {
  storyId: string;
  /** Shown while there is no finished story to hand to the children. */
  header: ReactNode;
  children: (story: Story) => ReactNode;
}

export function StoryGate({ storyId, header, children }: StoryGateProps) {
  const { t } = useTranslation('player');
  const navigation = useAppNavigation();
  const online = useOnline();
  const { data: story, error, refetch } = useStory(storyId);
  const isGone = hasCode(error, 'not_found');
  if (story?.status === 'ready' && !isGone) return children(story);

  function explanation() {
    if (isGone) {
      const onPress = () => navigation.popTo('Tabs', { screen: 'Library' });
      return (
        <EmptyState
          title={t('unavailable.goneTitle')}
          message={t('unavailable.goneMessage')}
          action={{ label: t('unavailable.library'), onPress }}
        />
      );
    }
    if (story) {
      const onPress = () => navigation.replace('Generating', { storyId });
      return (
        <EmptyState
          picture={storyId}
          title={t('unavailable.unfinishedTitle')}
          message={t('unavailable.unfinishedMessage')}
          action={{ label: t('unavailable.unfinishedAction'), onPress }}
        />
      );
    }
    if (!online) return <OfflineState message={t('unavailable.offlineMessage')} />;
    return <PendingState rows={0} error={error} onRetry={refetch} />;
  }

  return <Screen header={header}>{explanation()}</Screen>;
}
