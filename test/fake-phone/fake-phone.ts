import { FakePlayer } from './fake-player';

const STEP_MS = 50;
/** Stricter than a real iPhone, which gives a silent app a few seconds. */
const IOS_GRACE_MS = 500;

/** The system around the players. It moves the clock and delivers native events, and never runs a JS timer. */
export class FakePhone {
  static current: FakePhone;

  /** The player that the lock screen shows and commands. */
  card?: FakePlayer;
  locked = false;
  /** The system has put the app to sleep, because nothing was playing. */
  suspended = false;
  madeWhileLocked = 0;
  onStep = () => {};

  private made: FakePlayer[] = [];
  private events: (() => void)[] = [];
  private silentMs = 0;

  constructor(
    readonly platform: string,
    readonly durationOf: (uri: string) => number | undefined,
    private moveClock: (ms: number) => void,
  ) {
    FakePhone.current = this;
  }

  get players() {
    return this.made.filter((player) => !player.released);
  }

  get sounding() {
    return this.players.filter((player) => player.playing);
  }

  /** Unrelated sounds add up by power. */
  get loudness() {
    return Math.hypot(...this.sounding.map((player) => player.volume));
  }

  get heard() {
    return [...new Set(this.sounding.filter(({ volume }) => volume > 0).map(({ source }) => source.uri))];
  }

  createPlayer(source) {
    if (this.locked) this.madeWhileLocked++;
    this.made = [...this.players, new FakePlayer(this, source)];
    return this.made.at(-1);
  }

  post(event: () => void) {
    this.events.push(event);
  }

  /** Android's foreground service goes the moment that no player wants to play. */
  onPlayerPaused() {
    const held = this.players.some(
      (player) => player.playWhenReady && player.staysActiveInBackground && player.showNowPlayingNotification,
    );
    if (this.locked && this.platform === 'android' && !held) this.suspended = true;
  }

  pressOnLockScreen(command: 'play' | 'pause') {
    this.suspended = false;
    this.silentMs = 0;
    if (!this.card?.released) this.card?.[command]();
  }

  takeCall() {
    this.players.forEach((player) => player.pause());
  }

  unlock() {
    this.locked = this.suspended = false;
  }

  async deliver() {
    do {
      this.events.shift()?.();
      await Promise.resolve();
    } while (this.events.length > 0);
  }

  async pass(seconds: number) {
    for (let step = 0; step < Math.round((seconds * 1000) / STEP_MS); step++) {
      await this.deliver();
      this.moveClock(STEP_MS);
      if (!this.suspended) this.players.forEach((player) => player.step(STEP_MS));
      await this.deliver();
      this.silentMs = this.sounding.length > 0 ? 0 : this.silentMs + STEP_MS;
      if (this.locked && this.platform === 'ios' && this.silentMs > IOS_GRACE_MS) this.suspended = true;
      if (this.suspended) this.sounding.forEach((player) => player.pause());
      this.onStep();
    }
  }
}
