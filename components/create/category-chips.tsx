import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { space } from '@/constants/layout';
import { useLanguage } from '@/lib/i18n/i18n';
import { categories } from '@shared/catalogue';

interface CategoryChipsProps {
  selected: string | undefined;
  onChoose: (category: string | undefined) => void;
}

export const CategoryChips = memo(function CategoryChips({ selected, onChoose }: CategoryChipsProps) {
  const { t } = useTranslation('create');
  const language = useLanguage();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('values.categories')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.edgeToEdge}
      contentContainerStyle={styles.chips}
    >
      <Chip label={t('values.all')} selected={!selected} onPress={() => onChoose(undefined)} />
      {categories.map(({ id, labels }) => (
        <Chip key={id} label={labels[language]} selected={id === selected} onPress={() => onChoose(id)} />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.gutter },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
