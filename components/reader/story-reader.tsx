import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaybackNotice } from '@/components/player/playback-notice';
import { ReportSheet } from '@/components/player/report-sheet';
import { ScreenHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { usePlayback, useStoryStatus } from '@/hooks/use-playback';
import { useLocalSettings } from '@/lib/stores/local-settings';
import type { Story } from '@shared/contracts/stories';

import { NightVeil } from './night-veil';
import { ReaderToolbar } from './reader-toolbar';
import { StoryPages } from './story-pages';

export function StoryReader({ story }: { story: Story }) {
  const { t } = useTranslation(['reader', 'player']);
  const isFocused = useIsFocused();
  const status = useStoryStatus(story.id);
  const nightMode = useLocalSettings((settings) => settings.nightMode);
  const timerRanOut = usePlayback(({ timer }) => timer.ranOut) && status !== 'idle';
  const [isReporting, setIsReporting] = useState(false);

  const flag = (
    <IconButton icon="outlined-flag" label={t('player:report.title')} onPress={() => setIsReporting(true)} />
  );
  const footer = (
    <>
      <PlaybackNotice status={status} />
      <ReaderToolbar story={story} />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={t('title')} trailing={flag} />}
      footer={footer}
      scroll={false}
      padded={false}
    >
      <StoryPages story={story} />
      {nightMode && timerRanOut && <NightVeil />}
      {isFocused && <StayAwake />}
      <ReportSheet story={story} visible={isReporting} onClose={() => setIsReporting(false)} />
    </Screen>
  );
}

/** The hook holds until its component unmounts, and a screen under another stays mounted. */
function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
