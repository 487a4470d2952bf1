import { ActivityIndicator, StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/constants/layout';
import type { ColorName } from '@/constants/palettes';
import { useTheme } from '@/lib/theme/theme';

import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: 'plain' | 'outline' | 'filled';
  size?: number;
  iconSize?: number;
  color?: ColorName;
  loading?: boolean;
  /** Makes it a switch, which a screen reader calls on or off. */
  selected?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = TOUCH_TARGET,
  iconSize = Math.round(size * 0.55),
  color = variant === 'filled' ? 'onPrimary' : 'text',
  loading,
  selected,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={selected}
      aria-busy={loading}
      {...props}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: size / 2 },
        variant === 'outline' && { borderWidth: 1, borderColor: colors.border },
        variant === 'filled' && { backgroundColor: colors.primary },
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={iconSize} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
