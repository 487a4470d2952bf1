import type { BundledSound, NightSound } from './choices';
import { clamp } from './clamp';
import { Track, type TrackEvents, type TrackSource } from './track';

const SWELL_MS = 4000;
const CROSSFADE_SEC = 3;
/** The next lap starts early enough to have taken over even when it is slow to start. */
const OVERLAP_SEC = CROSSFADE_SEC + 2;

/** A night sound without end. iOS leaves a gap when one player loops, so two take turns and overlap. */
export class NightLoop {
  private sound: NightSound = 'none';
  private laps: Track[] = [];
  private overlapping = false;
  private swell = 0;
  private swelledAt?: number;

  constructor(
    private readonly sourceOf: (sound: BundledSound) => TrackSource,
    private readonly events: TrackEvents,
  ) {}

  /** The lap that leads; none when no sound is chosen or its file is broken. */
  get track(): Track | undefined {
    return this.laps.some((lap) => lap.failed) ? undefined : this.laps[0];
  }

  load(sound: NightSound): void {
    if (sound === this.sound && this.track) return;
    this.stop();
    this.laps.forEach((lap) => lap.release());
    this.laps = [];
    this.sound = sound;
    if (sound === 'none') return;
    const source = this.sourceOf(sound);
    const events = { ...this.events, onEnd: (lap: Track) => this.onLapEnd(lap) };
    this.laps = [new Track(source, events), new Track(source, events)];
  }

  /** It stays silent until `mix` raises it. */
  play(): void {
    this.track?.play();
  }

  pause(): void {
    this.laps[0]?.pause();
    this.endOverlap();
    this.swelledAt = undefined;
  }

  /** Pauses, and will fade in again. */
  stop(): void {
    this.pause();
    this.swell = 0;
    this.laps.forEach((lap) => lap.setVolume(0));
  }

  /** Called on every tick. Under the sleep timer's fade, a fade-in goes no further. */
  mix(volume: number, fading: boolean): void {
    const now = Date.now();
    if (!fading) this.swell = clamp(this.swell + Math.max(0, now - (this.swelledAt ?? now)) / SWELL_MS);
    this.swelledAt = now;
    if (!this.overlapping && this.track && this.track.remainingSec <= OVERLAP_SEC) this.startNextLap();

    const [leading, trailing] = this.laps;
    if (!leading || !trailing) return;
    const handedOver = this.overlapping ? clamp(leading.positionSec / CROSSFADE_SEC) : 1;
    // Unrelated noises add up by power, so the square roots keep the sum level.
    trailing.setVolume(volume * this.swell * Math.sqrt(1 - handedOver));
    leading.setVolume(volume * this.swell * Math.sqrt(handedOver));
    if (handedOver === 1) this.endOverlap();
  }

  private startNextLap(): void {
    this.laps.reverse();
    this.overlapping = true;
    this.play();
  }

  private endOverlap(): void {
    if (!this.overlapping) return;
    this.overlapping = false;
    const trailing = this.laps[1];
    trailing?.pause();
    trailing?.setVolume(0);
    trailing?.seek(0);
  }

  /** A lap reaches its end only when the lock screen skips it there. */
  private onLapEnd(lap: Track): void {
    if (lap === this.track) {
      this.endOverlap();
      this.startNextLap();
    }
    this.endOverlap();
  }
}
