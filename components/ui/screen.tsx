import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, space } from '@/constants/layout';
import { useDirection } from '@/lib/i18n/i18n';
import { useTheme } from '@/lib/theme/theme';

import { FormScroll } from './form-scroll';
import { SoftEdge } from './soft-edge';

interface ScreenProps {
  header?: ReactNode;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  /** Turn it off around a list that scrolls by itself. */
  scroll?: boolean;
  padded?: boolean;
  /** Turn it off where the content reaches down to the footer. */
  softEdge?: boolean;
  /** The tab bar already keeps clear of the home bar. */
  inTabs?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  padded = true,
  softEdge = true,
  inTabs,
  contentStyle,
  children,
}: ScreenProps) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const dir = useDirection();
  const content = [styles.content, padded && styles.padded, contentStyle];

  return (
    <View
      {...{ dir }}
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: inTabs ? 0 : insets.bottom,
        },
      ]}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {header}
        {scroll ? (
          <FormScroll style={content}>{children}</FormScroll>
        ) : (
          <View style={[styles.fill, content]}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footer}>
            {softEdge && <SoftEdge />}
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.md },
  padded: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.lg },
  footer: { gap: 10, paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.lg },
});
