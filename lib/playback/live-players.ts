import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { create } from 'zustand';

interface LivePlayer {
  key: number;
  player: VideoPlayer;
}

/** Every player that exists now, for a host that must give each one a view. Phones need none. */
export const useLivePlayers = create<LivePlayer[]>(() => []);

let lastKey = 0;

/** A player with a title goes on while the phone is locked, under that title. */
export function openPlayer(uri: string, title: string | undefined): VideoPlayer {
  const player = createVideoPlayer({ uri, metadata: { title, artist: 'Layluna' } });
  player.volume = 0;
  player.preservesPitch = true;
  player.audioMixingMode = 'doNotMix';
  player.keepScreenOnWhilePlaying = false;
  player.staysActiveInBackground = title !== undefined;
  player.showNowPlayingNotification = title !== undefined;
  useLivePlayers.setState((players) => [...players, { key: ++lastKey, player }], true);
  return player;
}

export function closePlayer(player: VideoPlayer): void {
  useLivePlayers.setState((players) => players.filter((live) => live.player !== player), true);
  player.timeUpdateEventInterval = 0;
  player.pause();
  player.release();
}
