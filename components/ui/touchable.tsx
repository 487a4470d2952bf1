import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** On Android, `selectionAsync` is a 50 ms buzz of the motor, not the system's own touch feedback. */
const tick = () =>
  Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Context_Click) : selectionAsync();

/** Everything that can be tapped: it dims under the finger and gives a light tick. */
export function Touchable({ style, onPress, disabled, ...props }: TouchableProps) {
  const isBusy = props['aria-busy'];
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled || isBusy}
      onPress={() => {
        // A phone with no haptic motor refuses, and the tap still counts.
        tick().catch(() => undefined);
        onPress?.();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && !isBusy && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });
