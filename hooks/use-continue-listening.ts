import { useFocusEffect } from '@react-navigation/native';

import { useProgress } from '@/lib/playback/playback';
import { isFinished, positionIn } from '@/lib/playback/progress-book';
import { syncProgress } from '@/lib/playback/server-progress';

const askOtherPhones = () => void syncProgress();

/** The story played last on any of the family's phones, until it is nearly over. */
export function useContinueListening() {
  useFocusEffect(askOtherPhones);
  const story = useProgress((progress) => progress.latest);
  const positionSec = useProgress((progress) =>
    progress.latest ? positionIn(progress, progress.latest) : 0,
  );
  if (!story?.durationSec || isFinished(story, positionSec)) return null;
  return { story, positionSec, fraction: positionSec / story.durationSec };
}
