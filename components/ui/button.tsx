import { ActivityIndicator, StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, radius, space, TOUCH_TARGET } from '@/constants/layout';
import type { ColorName } from '@/constants/palettes';
import { useTheme } from '@/lib/theme/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

type Variant = 'primary' | 'tonal' | 'outline' | 'text' | 'danger';

const looks: Record<Variant, { ink: ColorName; fill?: ColorName; edge?: ColorName }> = {
  primary: { ink: 'onPrimary', fill: 'primary' },
  tonal: { ink: 'primary', fill: 'selected', edge: 'primary' },
  outline: { ink: 'text', edge: 'border' },
  text: { ink: 'primary' },
  danger: { ink: 'onDanger', fill: 'danger' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: Variant;
  icon?: IconName;
  loading?: boolean;
}

export function Button({ label, variant = 'primary', icon, loading, style, ...props }: ButtonProps) {
  const { colors } = useTheme();
  const { ink, fill, edge } = looks[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      {...props}
      style={[
        styles.button,
        variant === 'text' && styles.quiet,
        fill && { backgroundColor: colors[fill] },
        edge && { borderWidth: 1, borderColor: colors[edge] },
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text weight="bold" color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  quiet: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
});
