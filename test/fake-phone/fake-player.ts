const LOAD_MS = 100;

/** expo-video's native player, with the differences that its Swift and Kotlin sources show. */
export class FakePlayer {
  playing = false;
  duration = 0;
  status = 'loading';
  timeUpdateEventInterval = 0;
  staysActiveInBackground = false;
  showNowPlayingNotification = false;
  keepScreenOnWhilePlaying = true;
  preservesPitch: boolean;
  audioMixingMode: string;

  playWhenReady = false;
  released = false;

  private time = 0;
  private rate = 1;
  private level = 1;
  /** Android's main thread has yet to take the last volume. */
  private volumeInTransit = false;
  private loadingMs = LOAD_MS;
  private sinceTickMs = 0;
  private listeners = new Set<{ name: string; listener: (event: unknown) => void }>();

  constructor(
    private phone,
    readonly source: { uri: string; metadata?: { title?: string } },
  ) {
    this.preservesPitch = this.isIos;
    this.audioMixingMode = this.isIos ? 'doNotMix' : 'auto';
  }

  private get isIos() {
    return this.phone.platform === 'ios';
  }

  get volume() {
    return this.level;
  }

  set volume(level) {
    if (level === this.level) return;
    // ExoPlayer reports each volume back, and a report that differs from the latest is set again.
    if (this.volumeInTransit) throw new Error('Two volumes would take turns for ever.');
    this.level = level;
    this.volumeInTransit = !this.isIos;
  }

  get currentTime() {
    // Android answers from the main thread, after all that was sent there before.
    this.volumeInTransit = false;
    return this.time;
  }

  set currentTime(time) {
    this.checkAlive();
    // A seek before the file is ready is lost.
    if (!this.duration) return;
    this.time = Math.min(Math.max(time, 0), this.duration);
    if (this.isIos) return;
    // ExoPlayer refills after each seek, and calls that "not playing".
    this.loadingMs = LOAD_MS;
    this.setStatus('loading');
    this.setPlaying(false);
  }

  get playbackRate() {
    return this.rate;
  }

  set playbackRate(rate) {
    this.rate = rate;
    if (this.isIos) this.play();
  }

  play() {
    this.checkAlive();
    this.playWhenReady = true;
    if (this.showNowPlayingNotification) this.phone.card = this;
    this.setPlaying(this.status === 'readyToPlay' && this.time < this.duration);
  }

  pause() {
    this.checkAlive();
    this.playWhenReady = false;
    this.setPlaying(false);
    this.phone.onPlayerPaused();
  }

  release() {
    this.pause();
    this.released = true;
  }

  addListener(name, listener) {
    const entry = { name, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  step(ms: number) {
    this.volumeInTransit = false;
    if (this.status === 'loading' && (this.loadingMs -= ms) <= 0) return this.finishLoading();
    if (this.playing) this.time = Math.min(this.duration, this.time + (ms / 1000) * this.rate);
    if (this.playing && this.time === this.duration) this.reachEnd();

    // iOS counts the interval in the file's time, so it stops with the file. Android's runs on.
    this.sinceTickMs += this.isIos ? Number(this.playing) * ms * this.rate : ms;
    if (!this.timeUpdateEventInterval || this.sinceTickMs < this.timeUpdateEventInterval * 1000) return;
    this.sinceTickMs = 0;
    this.emit('timeUpdate', { currentTime: this.time });
  }

  reachEnd() {
    this.time = this.duration;
    if (this.isIos) {
      this.pause();
      this.emit('playToEnd');
    } else {
      // It still wants to play, so a seek would start it again.
      this.emit('playToEnd');
      this.setStatus('idle');
      this.setPlaying(false);
    }
  }

  emit(name: string, event?: unknown) {
    this.phone.post(() =>
      [...this.listeners].forEach((entry) => entry.name === name && entry.listener(event)),
    );
  }

  private checkAlive() {
    if (this.released) throw new Error('The player has been released.');
  }

  private finishLoading() {
    this.duration = this.phone.durationOf(this.source.uri) ?? 0;
    this.setStatus(this.duration ? 'readyToPlay' : 'error');
    if (this.playWhenReady) this.play();
  }

  private setStatus(status: string) {
    if (status !== this.status) this.emit('statusChange', { status });
    this.status = status;
  }

  private setPlaying(isPlaying: boolean) {
    if (isPlaying !== this.playing) this.emit('playingChange', { isPlaying });
    this.playing = isPlaying;
  }
}
