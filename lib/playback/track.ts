import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';

import { closePlayer, openPlayer } from './live-players';

/** Four steps a second make a fade sound smooth. */
const TICK_SEC = 0.25;
/** Events cross from the native side late, so for this long they may describe the time before a command. */
const ECHO_MS = 300;
/** iOS may report the stop before the end; a stop this near the end is the end. */
const END_MARGIN_SEC = 0.3;

export interface TrackSource {
  uri: Promise<string>;
  /** Shown on the lock screen. Previews have none. */
  title?: string;
  /** The file is there, and the player cannot read it. */
  onUnplayable?(): void;
}

export interface TrackEvents {
  /** Comes from the native player while it sounds, so it outlives JS timers on a locked phone. */
  onTick(track: Track): void;
  /** The lock screen or a headset started it. */
  onPlay(track: Track): void;
  /** The lock screen, a headset or a call stopped it. */
  onPause(track: Track): void;
  onEnd(track: Track): void;
  onError(track: Track, error: unknown): void;
}

/** One audio file in a player of its own. It takes commands at once, and hides how iOS and Android differ. */
export class Track {
  positionSec = 0;
  /** Zero until the file is ready. */
  durationSec = 0;
  sounding = false;
  failed = false;

  private opened?: VideoPlayer;
  private ready?: VideoPlayer;
  private subscriptions: { remove(): void }[] = [];
  private wanted = false;
  private buffering = false;
  private ended = false;
  private released = false;
  private volume = 0;
  private speed = 1;
  private pausedAt = -Infinity;
  private soughtAt = -Infinity;
  private statusChangedAt = -Infinity;

  constructor(
    private readonly source: TrackSource,
    private readonly events: TrackEvents,
  ) {
    source.uri.then((uri) => this.open(uri)).catch((error: unknown) => this.fail(error));
  }

  get remainingSec(): number {
    return this.durationSec > 0 ? this.durationSec - this.positionSec : Infinity;
  }

  /** It should sound and does not. iOS sends no later tick to show that a doubtful stop was a pause. */
  get stalled(): boolean {
    return this.wanted && this.ready !== undefined && !this.sounding && !this.buffering;
  }

  play(): void {
    if (this.wanted) return;
    this.wanted = true;
    this.start();
  }

  pause(): void {
    if (!this.wanted) return;
    this.wanted = false;
    this.pausedAt = Date.now();
    this.ready?.pause();
  }

  seek(positionSec: number): void {
    this.positionSec = positionSec;
    this.ended = false;
    this.soughtAt = Date.now();
    if (this.ready) this.ready.currentTime = positionSec;
  }

  setVolume(volume: number): void {
    if (this.ready && volume !== this.volume) {
      // On Android, two volumes that are on their way to the main thread together take turns for ever.
      // Reading the position waits for that thread.
      this.readPosition();
      this.ready.volume = volume;
    }
    this.volume = volume;
  }

  setSpeed(speed: number): void {
    this.speed = speed;
    this.applySpeed();
  }

  /** The lock screen can move a paused player without any event. */
  readPosition(): void {
    const currentTime = this.ready?.currentTime;
    if (currentTime !== undefined && !isRecent(this.soughtAt)) this.positionSec = currentTime;
  }

  release(): void {
    this.released = true;
    this.sounding = false;
    this.subscriptions.forEach((subscription) => subscription.remove());
    if (this.opened) closePlayer(this.opened);
    this.opened = this.ready = undefined;
    this.subscriptions = [];
  }

  private open(uri: string): void {
    if (this.released) return;
    const player = openPlayer(uri, this.source.title);
    this.opened = player;
    this.subscriptions = [
      player.addListener('statusChange', ({ status, error }) => this.onStatus(player, status, error)),
      player.addListener('playingChange', ({ isPlaying }) => this.onPlaying(player, isPlaying)),
      player.addListener('timeUpdate', ({ currentTime }) => this.onTime(player, currentTime)),
      player.addListener('playToEnd', () => this.end()),
    ];
  }

  private start(): void {
    this.applySpeed();
    this.ready?.play();
  }

  /** On iOS, setting the rate starts a paused player. */
  private applySpeed(): void {
    if (this.wanted && this.ready && this.ready.playbackRate !== this.speed) {
      this.ready.playbackRate = this.speed;
    }
  }

  private onStatus(player: VideoPlayer, status: VideoPlayerStatus, error: unknown): void {
    this.buffering = status === 'loading';
    this.statusChangedAt = Date.now();
    if (status === 'error') {
      this.source.onUnplayable?.();
      this.fail(error);
    }
    if (status !== 'readyToPlay' || this.ready) return;
    this.ready = player;
    this.durationSec = player.duration;
    player.volume = this.volume;
    if (this.positionSec > 0) this.seek(this.positionSec);
    if (this.wanted) this.start();
  }

  private onPlaying(player: VideoPlayer, isPlaying: boolean): void {
    this.sounding = isPlaying;
    this.durationSec ||= player.duration;
    this.readPosition();
    if (!isPlaying) return this.onSilence(player);
    player.timeUpdateEventInterval = TICK_SEC;
    this.tick();
  }

  private onTime(player: VideoPlayer, currentTime: number): void {
    if (!isRecent(this.soughtAt)) this.positionSec = currentTime;
    if (this.sounding) this.tick();
    else if (!isRecent(this.statusChangedAt)) this.onSilence(player);
  }

  private onSilence(player: VideoPlayer): void {
    // Android also reports a stop while it refills after a seek. Later ticks tell whether it was a pause.
    if (this.wanted && (this.buffering || isRecent(this.pausedAt))) return;
    // Android would tick all night for a paused player.
    player.timeUpdateEventInterval = 0;
    if (!this.wanted || this.ended) return;
    if (this.remainingSec <= END_MARGIN_SEC) return this.end();
    this.wanted = false;
    this.events.onPause(this);
  }

  private tick(): void {
    if (this.sounding && !this.wanted && !isRecent(this.pausedAt)) {
      this.wanted = true;
      this.applySpeed();
      this.events.onPlay(this);
    }
    if (this.sounding && this.wanted && !this.ended) this.events.onTick(this);
  }

  private end(): void {
    if (!this.wanted || this.ended) return;
    this.ended = true;
    this.events.onEnd(this);
  }

  private fail(error: unknown): void {
    if (this.released) return;
    this.failed = true;
    this.release();
    this.events.onError(this, error);
  }
}

function isRecent(time: number): boolean {
  return Math.abs(Date.now() - time) < ECHO_MS;
}
