import { useFocusEffect } from '@react-navigation/native';

import { type Clip, keyOf, playPreview, stopPreview, usePreviewState } from '@/lib/playback/preview';

const stopOnLeaving = () => stopPreview;

/** Short clips, one at a time. */
export function usePreview() {
  useFocusEffect(stopOnLeaving);
  const clipKey = usePreviewState((state) => state.clipKey);
  const status = usePreviewState((state) => state.status);
  const error = usePreviewState((state) => state.error);
  return {
    error,
    statusOf: (clip: Clip) => (keyOf(clip) === clipKey ? status : 'idle'),
    toggle: (clip: Clip) => (keyOf(clip) === clipKey ? stopPreview() : playPreview(clip)),
    stop: stopPreview,
  };
}

export const usePreviewProgress = () => usePreviewState((state) => state.progress);
