import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useHasLargeText } from '@/components/ui/use-has-large-text';
import { useIsCramped } from '@/components/ui/use-is-cramped';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { useAccount } from '@/hooks/use-account';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTheme } from '@/lib/theme/theme';

export function HomeHeader() {
  const { t } = useTranslation(['home', 'common']);
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const isCramped = useIsCramped();
  const hasLargeText = useHasLargeText();
  const account = useAccount().data;

  return (
    <View style={styles.header}>
      <View style={[styles.greeting, hasLargeText && styles.wholeRow]}>
        <Text variant="small" color="muted">
          {t('greeting')}
        </Text>
        <Text role="heading" variant="title" size={isCramped ? 20 : undefined}>
          {t('title')}
        </Text>
      </View>
      {account && (
        <Touchable
          accessibilityHint={t('creditsHint')}
          onPress={() => navigation.navigate('Store')}
          style={[styles.credits, { backgroundColor: colors.notice, borderColor: colors.noticeBorder }]}
        >
          <Icon name="auto-awesome" size={16} color="onNotice" />
          <Text variant="small" weight="bold" color="onNotice">
            {t('common:credits', { count: account.creditBalance })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.md,
  },
  greeting: { flexGrow: 1, flexBasis: 150 },
  wholeRow: { flexBasis: '100%' },
  credits: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
});
