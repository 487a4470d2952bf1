import { View, type ViewProps, type ViewStyle } from 'react-native';

import { radius, space } from '@/constants/layout';
import { useTheme } from '@/lib/theme/theme';

/** The bordered surface of cards, rows and tiles. */
export function useCardStyle(selected = false): ViewStyle {
  const { colors } = useTheme();
  return {
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: selected ? colors.primary : colors.border,
    backgroundColor: selected ? colors.selected : colors.surface,
  };
}

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useCardStyle(), { padding: space.lg }, style]} />;
}
