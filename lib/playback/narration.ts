import type { StorySummary } from '@shared/contracts/stories';

import { clamp } from './clamp';
import type { Track } from './track';

const SAVE_EVERY_MS = 10_000;
/** A seek stops short of the end, from where no player would report that it had ended. */
const LAST_SEEK_SEC = 1;

/** A story in its player, and the record of how far it has been heard. */
export class Narration {
  /** The last place heard at full volume: where a story cut short by the fade resumes. */
  private heardSec = 0;
  private savedAt?: number;

  constructor(
    readonly story: StorySummary,
    readonly track: Track,
    private readonly record: (story: StorySummary, positionSec: number) => void,
  ) {}

  /** Moves without saving: nobody has listened yet. */
  cue(positionSec: number): void {
    const durationSec = this.track.durationSec || (this.story.durationSec ?? 0);
    this.heardSec = clamp(positionSec, 0, Math.max(0, durationSec - LAST_SEEK_SEC));
    this.track.seek(this.heardSec);
  }

  seek(positionSec: number): void {
    this.cue(positionSec);
    this.record(this.story, this.heardSec);
  }

  tick(fading: boolean): void {
    if (!fading) this.heardSec = this.track.positionSec;
    if (this.savedAt !== undefined && Math.abs(Date.now() - this.savedAt) < SAVE_EVERY_MS) return;
    this.savedAt = Date.now();
    this.record(this.story, this.heardSec);
  }

  pause(): void {
    this.track.pause();
    // Saving a story that has not sounded would outrank real listening on another phone.
    if (this.savedAt !== undefined) this.record(this.story, this.track.positionSec);
    this.savedAt = undefined;
  }

  rewindToFadeStart(): void {
    this.track.pause();
    this.cue(this.heardSec);
  }

  finish(): void {
    this.savedAt = undefined;
    this.record(this.story, this.story.durationSec ?? this.track.durationSec);
  }

  close(): void {
    this.pause();
    this.track.release();
  }
}
