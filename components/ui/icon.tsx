import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/palettes';
import { useTheme } from '@/lib/theme/theme';

import { useLayoutDirection } from './left-to-right';

export type IconName = keyof typeof MaterialIcons.glyphMap;

/** These point along the line of reading. Media icons, clocks and ticks look the same in every language. */
const MIRRORED = new Set<IconName>([
  'arrow-back',
  'arrow-forward',
  'chevron-left',
  'chevron-right',
  'logout',
  'playlist-add',
  'playlist-remove',
]);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the control or the text beside it carries the words. */
export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  const { direction } = useLayoutDirection();
  const isMirrored = direction === 'rtl' && MIRRORED.has(name);
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
