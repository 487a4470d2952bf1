import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useHasLargeText } from '@/components/ui/use-has-large-text';
import { useIsCramped } from '@/components/ui/use-is-cramped';
import { space } from '@/constants/layout';
import type { Product } from '@/lib/billing';
import { packCredits, type ProductId } from '@shared/enums';

interface Props {
  products: Product[];
  selected?: ProductId;
  onChoose: (productId: ProductId) => void;
}

export function PackChoices({ products, selected, onChoose }: Props) {
  const { t } = useTranslation('store');
  return (
    <View role="radiogroup" aria-label={t('packs')} style={styles.grid}>
      {products.map((product) => (
        <Pack
          key={product.productId}
          {...product}
          selected={product.productId === selected}
          onPress={() => onChoose(product.productId)}
        />
      ))}
    </View>
  );
}

function Pack({ productId, price, selected, onPress }: Product & { selected: boolean; onPress: () => void }) {
  const { t } = useTranslation('store');
  const count = packCredits[productId];
  const isCramped = useIsCramped();
  const isOneLine = !useHasLargeText() && isCramped;
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={t('packLabel', { count, price })}
      style={[useCardStyle(selected), styles.pack, isCramped && styles.wholeRow, isOneLine && styles.oneLine]}
      onPress={onPress}
    >
      <View style={styles.words}>
        <Text weight="bold">{t('pack', { count })}</Text>
      </View>
      <View style={styles.priceRow}>
        <Text color="muted" style={styles.price}>
          {price}
        </Text>
        <Icon
          name={selected ? 'check-circle' : 'radio-button-unchecked'}
          color={selected ? 'primary' : 'muted'}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pack: { flexBasis: '40%', flexGrow: 1, gap: space.xs, padding: space.md },
  wholeRow: { flexBasis: '100%' },
  oneLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  words: { flexGrow: 1 },
  priceRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  price: { flexGrow: 1 },
});
