import type { StoreApi } from 'zustand';

import type { StorySummary } from '@shared/contracts/stories';

import type { BundledSound, NightSound } from './choices';
import type { TimerView } from './sleep-timer';
import type { TrackSource } from './track';
import type { UpNextStore } from './up-next';

export type PlaybackStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'failed';

export interface PlaybackState {
  status: PlaybackStatus;
  /** Which of the two the status is about. */
  part: 'story' | 'night';
  /** Still set while the night sound that followed it plays. */
  story: StorySummary | null;
  positionSec: number;
  timer: TimerView;
}

export interface PlaybackSettings {
  speed: number;
  sleepMinutes: number;
  nightSound: NightSound;
  nightSoundVolume: number;
}

/** All that the controller needs from the rest of the app. */
export interface PlaybackPorts {
  settings: Pick<StoreApi<PlaybackSettings>, 'getState' | 'subscribe'>;
  upNext: UpNextStore;
  storySource(story: StorySummary): TrackSource;
  nightSource(sound: BundledSound): TrackSource;
  resumeSec(story: StorySummary): number;
  record(story: StorySummary, positionSec: number): void;
}

/** Sounding, or about to. */
export function isActive({ status }: PlaybackState): boolean {
  return status === 'playing' || status === 'loading';
}

/** The story's own audio is the one in the player. */
export function holdsStory(state: PlaybackState, storyId: string): boolean {
  return state.part === 'story' && state.story?.id === storyId;
}
