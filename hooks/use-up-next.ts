import { keepStoryQuietly } from '@/lib/playback/offline-stories';
import { playback } from '@/lib/playback/playback';
import { useUpNext } from '@/lib/stores/up-next';
import { type StorySummary, storySummarySchema } from '@shared/contracts/stories';

export const useIsUpNext = (storyId: string) =>
  useUpNext(({ stories }) => stories.some(({ id }) => id === storyId));

export function addToUpNext(story: StorySummary): void {
  // A caller may hold the whole story, whose text need not be stored twice.
  playback.upNext.add(storySummarySchema.parse(story));
  void keepStoryQuietly(story.id);
}

export function removeFromUpNext(storyId: string): void {
  playback.upNext.remove(storyId);
}
