import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';

import { formatClock } from '@/lib/playback/clock-time';

import { usePlayback } from './use-playback';

/** The sleep timer in a word or a countdown. A caller redraws once a second while it counts. */
export function useTimerText(): { text: string; isSet: boolean } {
  const { t } = useTranslation('player');
  const { atStoryEnd, fading, remainingSec } = usePlayback(useShallow((state) => state.timer));
  if (atStoryEnd) return { text: t('timer.storyEnd'), isSet: true };
  if (remainingSec === null) return { text: t('timer.off'), isSet: false };
  return { text: fading ? t('timer.fading') : formatClock(remainingSec), isSet: true };
}
