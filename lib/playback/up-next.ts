import type { StoreApi } from 'zustand';

import type { StorySummary } from '@shared/contracts/stories';

import type { Track } from './track';

/** One pick per child. Any more are loaded as these finish. */
const LOADED_AHEAD = 4;

export type UpNextStore = StoreApi<{ stories: StorySummary[] }>;

/** The queue. Its stories wait in their players, so that a locked phone has only to press play. */
export class UpNext {
  private readonly tracks = new Map<string, Track>();

  constructor(
    private readonly store: UpNextStore,
    private readonly openTrack: (story: StorySummary) => Track,
  ) {}

  private get stories(): StorySummary[] {
    return this.store.getState().stories;
  }

  /** A story whose audio could not be had is passed over, and stays for another night. */
  get next(): StorySummary | undefined {
    return this.stories.find(({ id }) => !this.tracks.get(id)?.failed);
  }

  add(story: StorySummary): void {
    if (!this.has(story.id)) this.store.setState({ stories: [...this.stories, story] });
  }

  remove(storyId: string): void {
    this.dropTrack(storyId);
    if (this.has(storyId)) this.store.setState({ stories: this.stories.filter(({ id }) => id !== storyId) });
  }

  /** The story's track, whether it was queued or not. The story leaves the queue. */
  take(story: StorySummary): Track {
    const track = this.trackOf(story);
    this.tracks.delete(story.id);
    this.remove(story.id);
    return track;
  }

  loadAhead(): void {
    for (const story of this.stories.slice(0, LOADED_AHEAD)) this.tracks.set(story.id, this.trackOf(story));
  }

  unload(): void {
    [...this.tracks.keys()].forEach((storyId) => this.dropTrack(storyId));
  }

  private has(storyId: string): boolean {
    return this.stories.some(({ id }) => id === storyId);
  }

  private trackOf(story: StorySummary): Track {
    const loaded = this.tracks.get(story.id);
    return loaded && !loaded.failed ? loaded : this.openTrack(story);
  }

  private dropTrack(storyId: string): void {
    this.tracks.get(storyId)?.release();
    this.tracks.delete(storyId);
  }
}
