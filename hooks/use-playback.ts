import { useStore } from 'zustand';

import { playback, progressBook, useProgress } from '@/lib/playback/playback';
import { holdsStory, isActive, type PlaybackState } from '@/lib/playback/playback-state';
import { resumeSecIn } from '@/lib/playback/progress-book';
import { clamp } from '@/lib/playback/clamp';
import type { StorySummary } from '@shared/contracts/stories';

/** Select a primitive: the state changes on every tick. */
export function usePlayback<Selected>(select: (state: PlaybackState) => Selected): Selected {
  return useStore(playback.store, select);
}

export const useStoryStatus = (storyId: string) =>
  usePlayback((state) => (holdsStory(state, storyId) ? state.status : 'idle'));

export const useNightStatus = () => usePlayback(({ part, status }) => (part === 'night' ? status : 'idle'));

export const useIsStoryPlaying = (storyId: string) =>
  usePlayback((state) => holdsStory(state, storyId) && isActive(state));

/** Whole seconds, so a caller redraws once a second. A story that is not loaded stands where it would resume. */
export function useStoryPosition(story: StorySummary): number {
  const live = usePlayback((state) => (holdsStory(state, story.id) ? Math.floor(state.positionSec) : null));
  const saved = useProgress((progress) => resumeSecIn(progress, story));
  return live ?? saved;
}

export function playStory(story: StorySummary): void {
  playback.play(story);
}

export function togglePlayback(): void {
  if (isActive(playback.store.getState())) playback.pause();
  else playback.resume();
}

export function toggleStory(story: StorySummary): void {
  if (holdsStory(playback.store.getState(), story.id)) togglePlayback();
  else playback.play(story);
}

export function seekStory(story: StorySummary, positionSec: number): void {
  if (holdsStory(playback.store.getState(), story.id)) playback.seek(positionSec);
  else progressBook.record(story, clamp(positionSec, 0, story.durationSec ?? 0));
}

export function skipStory(story: StorySummary, bySec: number): void {
  const state = playback.store.getState();
  const fromSec = holdsStory(state, story.id)
    ? state.positionSec
    : resumeSecIn(useProgress.getState(), story);
  seekStory(story, fromSec + bySec);
}
