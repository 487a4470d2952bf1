import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, space } from '@/constants/layout';
import type { Language } from '@shared/enums';

import { useCardStyle } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChoiceRowProps {
  label: string;
  description?: string;
  selected: boolean;
  onPress: () => void;
  /** Whether several rows can be chosen together. */
  multiple?: boolean;
  language?: Language;
  icon?: IconName;
  /** Decoration, which chooses the row when it is tapped. */
  picture?: ReactNode;
  /** A control of its own, beside the choice. */
  leading?: ReactNode;
}

export function ChoiceRow({
  label,
  description,
  selected,
  onPress,
  multiple,
  language,
  icon,
  picture,
  leading,
}: ChoiceRowProps) {
  return (
    <View style={[useCardStyle(selected), styles.row]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <Touchable
        role={multiple ? 'checkbox' : 'radio'}
        aria-checked={selected}
        onPress={onPress}
        style={styles.choice}
      >
        {icon && <Icon name={icon} color={selected ? 'primary' : 'muted'} />}
        {picture}
        <View style={styles.words}>
          <Text weight="bold" language={language} align="start">
            {label}
          </Text>
          {description ? (
            <Text variant="small" color="muted">
              {description}
            </Text>
          ) : null}
        </View>
        <Icon
          name={selected ? 'check-circle' : 'radio-button-unchecked'}
          color={selected ? 'primary' : 'muted'}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  leading: { paddingStart: 14 },
  choice: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  words: { flex: 1 },
});
