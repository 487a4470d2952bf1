import { type VideoPlayer, VideoView } from 'expo-video';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLivePlayers } from '@/lib/playback/live-players';

/** Memoised, because drawing it again resets its audio. */
const PlayerView = memo(function PlayerView({ player }: { player: VideoPlayer }) {
  return <VideoView player={player} nativeControls={false} />;
});

/** In a browser, a player is silent until it has a view. */
export function BrowserPlayers() {
  return (
    <View style={styles.hidden}>
      {useLivePlayers().map(({ key, player }) => (
        <PlayerView key={key} player={player} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
