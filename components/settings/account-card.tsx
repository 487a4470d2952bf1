import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '@/components/account/hero-card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTheme } from '@/lib/theme/theme';
import type { Account } from '@shared/contracts/account';

export function AccountCard({ account }: { account: Account }) {
  const { t } = useTranslation(['settings', 'common']);
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  return (
    <HeroCard>
      <View>
        <Text variant="small" weight="bold" color="heroAccent">
          {t('signedInAs')}
        </Text>
        <Text variant="heading" color="onHero" language="en" align="start">
          {account.authSubject}
        </Text>
      </View>
      <View style={styles.credits}>
        <Icon name="auto-awesome" size={20} color="heroAccent" />
        <Text color="onHero" style={styles.balance}>
          {t('common:credits', { count: account.creditBalance })}
        </Text>
        <Touchable
          style={[styles.button, { backgroundColor: colors.heroAccent }]}
          onPress={() => navigation.navigate('Store')}
        >
          <Text variant="small" weight="bold" color="hero">
            {t('getCredits')}
          </Text>
        </Touchable>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  credits: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  balance: { flexGrow: 1 },
  button: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.chip,
  },
});
