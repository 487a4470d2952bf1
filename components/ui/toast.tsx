import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space } from '@/constants/layout';
import { hideToast, useToast } from '@/lib/stores/toast';
import { useTheme } from '@/lib/theme/theme';

import { Appear } from './appear';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const SHOWN_MS = 4_000;

/** Toasts appear at the top, where they cover neither the main action nor the keyboard's field. */
export function ToastHost() {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View aria-live="polite" style={[styles.host, { top: top + space.sm }]}>
      {toast && (
        <Appear
          key={toast.message}
          rise={-8}
          style={[styles.toast, { backgroundColor: colors.hero, borderColor: colors.heroTrack }]}
        >
          <Text color="onHero" align="center">
            {toast.message}
          </Text>
        </Appear>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    start: space.gutter,
    end: space.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
