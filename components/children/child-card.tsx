import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useHasLargeText } from '@/components/ui/use-has-large-text';
import type { Child } from '@shared/contracts/children';

import { ChildAvatar } from './child-avatar';

export function ChildCard({ child, onPress }: { child: Child; onPress: () => void }) {
  const { t } = useTranslation('children');
  const hasLargeText = useHasLargeText();
  return (
    <Touchable onPress={onPress} style={[useCardStyle(), styles.card]}>
      {!hasLargeText && <ChildAvatar name={child.name} gender={child.gender} size={56} />}
      <View style={styles.words}>
        <Text variant="heading">{child.name}</Text>
        <Text variant="small">{t('age', { count: child.age })}</Text>
        {child.description ? (
          <Text variant="small" color="muted" numberOfLines={2}>
            {child.description}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
  words: { flex: 1 },
});
