import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/layout';
import { useTheme } from '@/lib/theme/theme';

import { Icon } from './icon';

export function Divider() {
  return <View style={[styles.plain, { backgroundColor: useTheme().colors.border }]} />;
}

export function CrescentDivider() {
  const line = <View style={[styles.line, { backgroundColor: useTheme().colors.gold }]} />;
  return (
    <View aria-hidden style={styles.ornament}>
      {line}
      <Icon name="bedtime" size={14} color="gold" />
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  plain: { height: 1 },
  ornament: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  line: { width: 56, height: 1, opacity: 0.45 },
});
