import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/layout';
import { useTheme } from '@/lib/theme/theme';

export function HeroCard({ children }: { children: ReactNode }) {
  return <View style={[styles.card, { backgroundColor: useTheme().colors.hero }]}>{children}</View>;
}

const styles = StyleSheet.create({ card: { gap: space.sm, padding: space.lg, borderRadius: radius.card } });
