import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '@/components/account/hero-card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function BalanceCard({ balance }: { balance: number }) {
  const { t } = useTranslation(['store', 'common']);
  return (
    <HeroCard>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="small" weight="bold" color="heroAccent">
            {t('balance')}
          </Text>
          <Text variant="title" size={28} color="onHero">
            {t('common:credits', { count: balance })}
          </Text>
        </View>
        <Icon name="auto-awesome" size={40} color="heroAccent" />
      </View>
      <Text variant="small" color="onHero">
        {t('promise')}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, words: { flex: 1 } });
