import { clamp } from './clamp';

const MINUTE_MS = 60_000;
export const FADE_MS = 30_000;
const EXTRA_MS = 5 * MINUTE_MS;
/** After a pause this long it is another bedtime, which gets a whole timer. */
const NEW_BEDTIME_MS = 60 * MINUTE_MS;

export interface TimerView {
  /** Null while no countdown is set. */
  remainingSec: number | null;
  atStoryEnd: boolean;
  fading: boolean;
  /** It brought the silence, and nothing has played since. */
  ranOut: boolean;
}

/** Counts real time while something sounds. It reads the clock and sets no timeout: a locked phone runs none. */
export class SleepTimer {
  atStoryEnd = false;
  ranOut = false;

  private leftMs = 0;
  private running = false;
  private countedAt = Date.now();

  constructor(private minutes: number) {
    this.restart();
  }

  get fading(): boolean {
    return this.counting && this.leftMs <= 0;
  }

  /** One until the time is up, then down to zero in a straight line. */
  get gain(): number {
    return this.counting ? clamp(1 + this.leftMs / FADE_MS) : 1;
  }

  get view(): TimerView {
    const { atStoryEnd, fading, ranOut } = this;
    const remainingSec = this.counting ? Math.max(0, Math.ceil(this.leftMs / 1000)) : null;
    return { remainingSec, atStoryEnd, fading, ranOut };
  }

  private get counting(): boolean {
    return this.minutes > 0 && !this.atStoryEnd;
  }

  set(choice: number | 'storyEnd'): void {
    if (choice !== 'storyEnd') this.minutes = choice;
    this.restart();
    this.atStoryEnd = choice === 'storyEnd';
  }

  /** "End of story" holds for one story; the minutes hold every night. */
  restart(): void {
    this.leftMs = this.minutes * MINUTE_MS;
    this.countedAt = Date.now();
    this.atStoryEnd = false;
    this.ranOut = false;
  }

  addFiveMinutes(): void {
    this.leftMs = (this.ranOut ? 0 : Math.max(0, this.leftMs)) + EXTRA_MS;
    this.countedAt = Date.now();
    this.ranOut = false;
  }

  /** Something is sounding now. */
  count(): void {
    const elapsedMs = Math.max(0, Date.now() - this.countedAt);
    if (this.running) this.leftMs -= elapsedMs;
    else if (elapsedMs > NEW_BEDTIME_MS) this.leftMs = this.minutes * MINUTE_MS;
    this.countedAt = Date.now();
    this.running = true;
    this.ranOut = false;
  }

  /** All has gone quiet. */
  hold(): void {
    if (!this.running) return;
    this.count();
    this.running = false;
    if (!this.fading) return;
    this.restart();
    this.ranOut = true;
  }
}
