import { createStore, type StoreApi } from 'zustand';

import type { StorySummary } from '@shared/contracts/stories';

import { Narration } from './narration';
import { NightLoop } from './night-loop';
import { isActive, type PlaybackPorts, type PlaybackState } from './playback-state';
import { SleepTimer } from './sleep-timer';
import { Track, type TrackEvents } from './track';
import { UpNext } from './up-next';

/** The night sound starts silently this long before the story ends, so a locked phone never sees a gap. */
const LEAD_IN_SEC = 1;

/** One bedtime: stories in turn, then the night sound, under one timer. Only native events move it on. */
export class PlaybackController {
  readonly store: StoreApi<PlaybackState>;
  readonly upNext: UpNext;

  private readonly timer: SleepTimer;
  private readonly night: NightLoop;
  private narration?: Narration;
  /** An ended story holds Android's foreground service until the next thing sounds. */
  private ended?: Narration;

  constructor(private readonly ports: PlaybackPorts) {
    const events: TrackEvents = {
      onTick: (track) => track === this.leading && this.tick(),
      onPlay: (track) => this.followPlay(track),
      onPause: () => this.pause(),
      onEnd: (track) => track === this.leading && this.finishStory(),
      onError: () => this.followFailure(),
    };
    this.timer = new SleepTimer(ports.settings.getState().sleepMinutes);
    this.night = new NightLoop(ports.nightSource, events);
    this.upNext = new UpNext(ports.upNext, (story) => new Track(ports.storySource(story), events));
    const timer = this.timer.view;
    this.store = createStore(() => ({ status: 'idle', part: 'story', story: null, positionSec: 0, timer }));
    ports.upNext.subscribe(() => this.state.status === 'playing' && this.upNext.loadAhead());
    ports.settings.subscribe((settings, before) => {
      if (settings.sleepMinutes !== before.sleepMinutes) this.timer.set(settings.sleepMinutes);
      if (this.state.part === 'night' && settings.nightSound === 'none') this.stop();
      this.applyChoices();
    });
  }

  private get state(): PlaybackState {
    return this.store.getState();
  }

  private get leading(): Track | undefined {
    return this.state.part === 'night' ? this.night.track : this.narration?.track;
  }

  private get waitsForNoStory(): boolean {
    return this.timer.atStoryEnd && this.state.part === 'night';
  }

  play(story: StorySummary, fromSec?: number): void {
    const loaded = this.narration?.story.id === story.id && !this.narration.track.failed;
    if (loaded && isActive(this.state)) return fromSec === undefined ? undefined : this.seek(fromSec);
    this.pause();
    if (!loaded) this.load(story);
    this.narration?.cue(fromSec ?? this.ports.resumeSec(story));
    this.resume();
  }

  playNightSound(): void {
    if (this.state.part === 'story') {
      this.pause();
      this.narration?.close();
      this.narration = undefined;
      this.publish({ part: 'night', story: null, status: 'paused' });
    }
    this.resume();
  }

  resume(): void {
    if (this.state.status === 'idle') return;
    if (this.narration?.track.failed) return this.play(this.narration.story);
    if (this.waitsForNoStory) this.timer.restart();
    this.publish({ status: this.leading?.durationSec ? 'playing' : 'loading' });
    this.applyChoices();
    this.upNext.loadAhead();
  }

  pause(): void {
    this.narration?.pause();
    this.night.pause();
    this.releaseEnded();
    this.timer.hold();
    this.publish(isActive(this.state) ? { status: 'paused' } : {});
  }

  /** Lets go of every player, and with them the lock screen's card. */
  stop(): void {
    this.pause();
    this.narration?.close();
    this.narration = undefined;
    this.night.load('none');
    this.upNext.unload();
    this.timer.restart();
    this.publish({ status: 'idle', part: 'story', story: null });
  }

  seek(positionSec: number): void {
    this.narration?.seek(positionSec);
    this.publish();
  }

  /** Moves a paused story to where another phone has left it. */
  catchUp(storyId: string): void {
    if (this.narration?.story.id !== storyId || this.state.status === 'playing') return;
    this.narration.cue(this.ports.resumeSec(this.narration.story));
    this.publish();
  }

  setTimer(choice: number | 'storyEnd'): void {
    this.timer.set(choice);
    if (this.waitsForNoStory) this.pause();
    this.applyChoices();
  }

  addFiveMinutes(): void {
    const { ranOut } = this.timer;
    this.timer.addFiveMinutes();
    if (ranOut) this.resume();
    else this.applyChoices();
  }

  /** For the return to the foreground, in case events were missed. */
  check(): void {
    this.leading?.readPosition();
    if (this.leading?.stalled) this.pause();
    else if (isActive(this.state) && this.leading?.sounding) this.tick();
    else this.publish();
  }

  private load(story: StorySummary): void {
    this.night.stop();
    this.narration?.close();
    this.narration = new Narration(story, this.upNext.take(story), this.ports.record);
    this.publish({ story, part: 'story', status: 'loading' });
  }

  private applyChoices(): void {
    if (isActive(this.state)) {
      const { speed, nightSound } = this.ports.settings.getState();
      this.night.load(nightSound);
      this.narration?.track.setSpeed(speed);
      this.mix();
      this.leading?.play();
    }
    this.publish();
  }

  private mix(): void {
    const { gain, fading } = this.timer;
    if (this.narration) this.narration.track.setVolume(gain);
    else this.night.mix(gain * this.ports.settings.getState().nightSoundVolume, fading);
  }

  private tick(): void {
    this.releaseEnded();
    this.timer.count();
    this.mix();
    if (this.timer.gain === 0) {
      this.narration?.rewindToFadeStart();
      return this.pause();
    }
    if (this.narration) {
      this.narration.tick(this.timer.fading);
      const ending = this.narration.track.remainingSec <= LEAD_IN_SEC * this.ports.settings.getState().speed;
      if (ending && this.whatFollows() === 'night') this.night.play();
      else this.night.stop();
    }
    this.publish({ status: 'playing' });
  }

  private whatFollows(): StorySummary | 'night' | 'silence' {
    if (this.timer.fading || this.timer.atStoryEnd) return 'silence';
    return this.upNext.next ?? (this.night.track ? 'night' : 'silence');
  }

  private finishStory(): void {
    this.narration?.finish();
    this.timer.count();
    if (this.moveOn()) return;
    this.pause();
    this.narration?.cue(0);
    this.timer.restart();
    this.publish();
  }

  private moveOn(): boolean {
    const next = this.whatFollows();
    if (next === 'silence') return false;
    this.ended ??= this.narration;
    this.narration = undefined;
    if (next === 'night') this.publish({ part: 'night' });
    else this.load(next);
    this.resume();
    return true;
  }

  /** The lock screen's card may belong to a player that is only waiting its turn. */
  private followPlay(track: Track): void {
    this.resume();
    if (track !== this.leading) track.pause();
  }

  private followFailure(): void {
    if (!isActive(this.state) || this.leading?.failed === false) return;
    // Between two stories nobody is watching, so the night goes on without the broken one.
    if (this.ended && this.moveOn()) return;
    this.pause();
    this.publish({ status: 'failed' });
  }

  private releaseEnded(): void {
    this.ended?.close();
    this.ended = undefined;
  }

  private publish(change: Partial<PlaybackState> = {}): void {
    const positionSec = this.narration?.track.positionSec ?? 0;
    this.store.setState({ ...change, positionSec, timer: this.timer.view });
  }
}
