import { useKeptAudio } from '@/lib/playback/audio-cache';

export const useIsKeptOffline = (storyId: string) =>
  useKeptAudio(({ storyIds }) => storyIds.includes(storyId));
