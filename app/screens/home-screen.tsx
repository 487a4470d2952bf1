import { useTranslation } from 'react-i18next';

import { BedtimeCards } from '@/components/home/bedtime-cards';
import { FirstStory } from '@/components/home/first-story';
import { HomeHeader } from '@/components/home/home-header';
import { RecentStories } from '@/components/home/recent-stories';
import { Button } from '@/components/ui/button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { PendingState } from '@/components/ui/states';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOnline } from '@/hooks/use-online';
import { useStartStory } from '@/hooks/use-start-story';
import { useStories } from '@/hooks/use-stories';

const RECENT = 5;

export function HomeScreen() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const online = useOnline();
  const { startStory } = useStartStory();
  const { stories, error, refetch } = useStories();
  const recent = stories?.filter(({ status }) => status !== 'failed').slice(0, RECENT) ?? [];

  return (
    <Screen inTabs>
      <HomeHeader />
      {stories ? <OfflineBanner message={t('offline')} /> : <PendingState error={error} onRetry={refetch} />}
      {stories && recent.length === 0 && <FirstStory />}
      {stories && recent.length > 0 && (
        <>
          <BedtimeCards library={stories} />
          <Button variant="tonal" icon="add" label={t('create')} disabled={!online} onPress={startStory} />
        </>
      )}
      <Button
        variant="text"
        icon="waves"
        label={t('nightSounds')}
        onPress={() => navigation.navigate('NightSounds')}
      />
      {recent.length > 0 && <RecentStories stories={recent} />}
    </Screen>
  );
}
