import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/layout';
import { useDirection } from '@/lib/i18n/i18n';
import { useTheme } from '@/lib/theme/theme';

export interface OverlayProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Once it has left the screen. iOS presents nothing else until then. */
  onClosed?: () => void;
  children?: ReactNode;
}

/** What sheets and dialogs stand on: it dims the screen, holds focus, and closes on Back or a tap outside. */
export function Overlay({
  visible,
  title,
  onClose,
  onClosed,
  place,
  children,
}: OverlayProps & { place: ViewStyle['justifyContent'] }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const dir = useDirection();
  const animation = useReducedMotion() ? 'none' : 'fade';

  // Android's Modal has no onDismiss.
  const wasVisible = useRef(visible);
  const reportClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !visible) reportClosed();
    wasVisible.current = visible;
  }, [visible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={visible}
      animationType={animation}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <View
          {...{ dir }}
          onAccessibilityEscape={onClose}
          style={[styles.fill, { justifyContent: place, paddingTop: top + space.lg }]}
        >
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
