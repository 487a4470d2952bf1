import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/layout';

import { useCardStyle } from './card';
import { Divider } from './divider';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export function SettingsGroup({ title, children }: { title?: string; children: ReactNode }) {
  const card = useCardStyle();
  return (
    <View style={styles.group}>
      {title && (
        <Text role="heading" variant="small" weight="bold" color="muted">
          {title}
        </Text>
      )}
      <View style={card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

interface SettingsRowProps {
  icon: IconName;
  label: string;
  value?: string;
  onPress: () => void;
  danger?: boolean;
  disabled?: boolean;
}

export function SettingsRow({ icon, label, value, onPress, danger, disabled }: SettingsRowProps) {
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
      <Icon name={icon} size={22} color={danger ? 'danger' : 'primary'} />
      <View style={styles.words}>
        <Text weight="bold" color={danger ? 'danger' : 'text'}>
          {label}
        </Text>
        {value ? (
          <Text variant="small" color="muted">
            {value}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  words: { flex: 1 },
});
