import { holdsStory } from '@/lib/playback/playback-state';
import type { Story } from '@shared/contracts/stories';

import { usePlayback } from './use-playback';

/** A player may land a little before the time that it was sent to. */
const SEEK_SLACK_SEC = 0.2;

/** The index of the paragraph that the narrator has reached, or -1. */
export function useSpokenParagraph({ id, paragraphStartsSec }: Story): number {
  return usePlayback((state) =>
    holdsStory(state, id)
      ? paragraphStartsSec.findLastIndex((startSec) => startSec <= state.positionSec + SEEK_SLACK_SEC)
      : -1,
  );
}
