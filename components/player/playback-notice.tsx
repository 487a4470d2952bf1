import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { usePlayback } from '@/hooks/use-playback';
import { playback } from '@/lib/playback/playback';
import type { PlaybackStatus } from '@/lib/playback/playback-state';

/** A failure or the timer's end, when there is one to tell of; otherwise its children. */
export function PlaybackNotice({ status, children }: { status: PlaybackStatus; children?: ReactNode }) {
  const { t } = useTranslation('player');
  const fading = usePlayback(({ timer }) => timer.fading);
  const ranOut = usePlayback(({ timer }) => timer.ranOut);
  if (status === 'failed') return <Banner tone="error" message={t('problem.failed')} />;
  if (status === 'idle' || !(fading || ranOut)) return children;
  return (
    <Banner
      icon="bedtime"
      message={t(fading ? 'timer.fadingNotice' : 'timer.ranOutNotice')}
      action={{ label: t('timer.fiveMore'), onPress: () => playback.addFiveMinutes() }}
    />
  );
}
