import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { space } from '@/constants/layout';
import { useTheme } from '@/lib/theme/theme';

/** Lies over the padding above a footer, so that what scrolls under it fades out instead of being cut. */
export function SoftEdge() {
  const id = useId();
  const { background } = useTheme().colors;
  return (
    <View aria-hidden style={styles.edge}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={1} stopColor={background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', top: -space.lg, start: 0, end: 0, height: space.lg, pointerEvents: 'none' },
});
