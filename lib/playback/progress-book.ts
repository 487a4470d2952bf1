import type { StoreApi } from 'zustand';

import { hasCode } from '@/lib/api/api-error';
import type { Progress, ProgressUpdate } from '@shared/contracts/progress';
import type { StorySummary } from '@shared/contracts/stories';

/** From here on a story counts as heard: its card hides, and its next play starts at zero. */
const FINISHED_FRACTION = 0.95;

interface Place {
  positionSec: number;
  /** When it was heard, by this phone's clock, until the server has been told. */
  unsentSince?: number;
}

export interface ProgressState {
  places: Record<string, Place>;
  /** The story played last, here or on another phone. */
  latest: StorySummary | null;
}

export const noProgress: ProgressState = { places: {}, latest: null };

export function positionIn({ places }: ProgressState, story: StorySummary): number {
  return places[story.id]?.positionSec ?? story.positionSec;
}

export function isFinished(story: StorySummary, positionSec: number): boolean {
  return !story.durationSec || positionSec / story.durationSec >= FINISHED_FRACTION;
}

export function resumeSecIn(progress: ProgressState, story: StorySummary): number {
  const positionSec = positionIn(progress, story);
  return isFinished(story, positionSec) ? 0 : positionSec;
}

interface ProgressPorts {
  save(storyId: string, update: ProgressUpdate): Promise<Pick<Progress, 'positionSec'>>;
  /** Another phone has listened to this story since. */
  onMoved(storyId: string): void;
  onGone(storyId: string): void;
}

/** Where each story was left. It is written on the phone first, and reaches the server when it can. */
export class ProgressBook {
  /** Counts changes, so that an answer that was asked for before one cannot undo it. */
  revision = 0;

  private readonly changedAt = new Map<string, number>();
  private sending?: Promise<void>;
  /** The server dates a save later by its time in transit. The next save must not seem older than that. */
  private lastDatedAt = 0;

  constructor(
    private readonly store: StoreApi<ProgressState>,
    private readonly ports: ProgressPorts,
  ) {}

  record(story: StorySummary, positionSec: number): void {
    this.write(story.id, { positionSec: Math.floor(positionSec), unsentSince: Date.now() }, story);
    void this.flush();
  }

  /** Sends what is waiting. What fails stays for the next call. */
  flush(): Promise<void> {
    this.sending ??= this.sendOldest().then((sent) => {
      this.sending = undefined;
      return sent && this.unsent.length > 0 ? this.flush() : undefined;
    });
    return this.sending;
  }

  learnPosition(storyId: string, positionSec: number, askedAt: number): void {
    const place = this.store.getState().places[storyId];
    if (place?.unsentSince !== undefined || place?.positionSec === positionSec) return;
    if ((this.changedAt.get(storyId) ?? 0) > askedAt) return;
    this.store.setState(({ places }) => ({ places: { ...places, [storyId]: { positionSec } } }));
    this.ports.onMoved(storyId);
  }

  learnLatest(story: StorySummary | null, askedAt: number): void {
    if (story) this.learnPosition(story.id, story.positionSec, askedAt);
    if (this.revision === askedAt && this.unsent.length === 0) this.store.setState({ latest: story });
  }

  forget(storyId: string): void {
    this.store.setState(({ places, latest }) => ({
      places: Object.fromEntries(Object.entries(places).filter(([id]) => id !== storyId)),
      latest: latest?.id === storyId ? null : latest,
    }));
  }

  private get unsent() {
    return Object.entries(this.store.getState().places)
      .flatMap(([storyId, place]) =>
        place.unsentSince === undefined ? [] : { storyId, place, heardAt: place.unsentSince },
      )
      .sort((a, b) => a.heardAt - b.heardAt);
  }

  private write(storyId: string, place: Place, latest = this.store.getState().latest): void {
    this.changedAt.set(storyId, ++this.revision);
    this.store.setState(({ places }) => ({ places: { ...places, [storyId]: place }, latest }));
  }

  private async sendOldest(): Promise<boolean> {
    const [oldest] = this.unsent;
    if (!oldest) return true;
    const { storyId, place, heardAt } = oldest;
    try {
      // An age, not a time: the server ranks two phones without trusting either clock.
      const ageMs = Math.max(0, Date.now() - Math.max(heardAt, this.lastDatedAt));
      const { positionSec } = await this.ports.save(storyId, { positionSec: place.positionSec, ageMs });
      this.lastDatedAt = Date.now() - ageMs;
      if (this.store.getState().places[storyId] !== place) return true;
      this.write(storyId, { positionSec });
      if (positionSec !== place.positionSec) this.ports.onMoved(storyId);
    } catch (error) {
      if (!hasCode(error, 'not_found', 'invalid_request', 'story_not_ready')) return false;
      this.forget(storyId);
      if (hasCode(error, 'not_found')) this.ports.onGone(storyId);
    }
    return true;
  }
}
