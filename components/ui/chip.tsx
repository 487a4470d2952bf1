import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { useTheme } from '@/lib/theme/theme';
import type { Language } from '@shared/enums';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  selected?: boolean;
  icon?: IconName;
  language?: Language;
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({
  label,
  selected = false,
  icon,
  language,
  role = 'radio',
  style,
  ...props
}: ChipProps) {
  const { colors } = useTheme();
  const ink = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      {...props}
      style={[
        styles.chip,
        selected
          ? { borderColor: colors.primary, backgroundColor: colors.primary }
          : { borderColor: colors.border },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="small" weight="bold" color={ink} language={language} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

export function ChipGroup({ label, role = 'radiogroup', children }: ChipGroupProps) {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
