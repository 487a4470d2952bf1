import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from '@/components/ui/card';
import { ErrorNote } from '@/components/ui/error-note';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/layout';
import { type Gender, genders } from '@shared/enums';

import { ChildAvatar } from './child-avatar';

interface GenderTilesProps {
  value: Gender | undefined;
  onChange: (gender: Gender) => void;
  isMissing: boolean;
}

export function GenderTiles({ value, onChange, isMissing }: GenderTilesProps) {
  const { t } = useTranslation('children');
  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label={t('form.gender')} style={styles.tiles}>
        {genders.map((gender) => (
          <Tile key={gender} gender={gender} selected={gender === value} onPress={() => onChange(gender)} />
        ))}
      </View>
      {isMissing && <ErrorNote message={t('form.genderNeeded')} />}
    </View>
  );
}

function Tile({ gender, selected, onPress }: { gender: Gender; selected: boolean; onPress: () => void }) {
  const { t } = useTranslation('children');
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[useCardStyle(selected), styles.tile]}
    >
      <ChildAvatar gender={gender} />
      <Text weight="bold" align="center">
        {t(`form.${gender}`)}
      </Text>
      {selected && (
        <View style={styles.tick}>
          <Icon name="check-circle" size={20} color="primary" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  tiles: { flexDirection: 'row', gap: space.md },
  tile: { flex: 1, alignItems: 'center', gap: 6, padding: space.md },
  tick: { position: 'absolute', top: space.sm, end: space.sm },
});
