import { keepStoryQuietly } from '@/lib/playback/offline-stories';
import { playback } from '@/lib/playback/playback';
import { useUpNext } from '@/lib/stores/up-next';
import type { StorySummary } from '@shared/contracts/stories';

export const useIsUpNext = (storyId: string) =>
  useUpNext(({ stories }) => stories.some(({ id }) => id === storyId));

export function addToUpNext(story: StorySummary): void {
  playback.upNext.add(story);
  void keepStoryQuietly(story.id);
}

export function removeFromUpNext(storyId: string): void {
  playback.upNext.remove(storyId);
}
