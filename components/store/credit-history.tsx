import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { SettingsGroup } from '@/components/ui/settings-row';
import { LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/layout';
import { useCreditHistory } from '@/hooks/use-credits';
import { useErrorText } from '@/hooks/use-error-text';
import { useOnline } from '@/hooks/use-online';
import { formatDate } from '@/lib/i18n/format';
import { useLanguage } from '@/lib/i18n/i18n';
import type { LedgerRow } from '@shared/contracts/credits';
import type { LedgerReason } from '@shared/enums';

const icons: Record<LedgerReason, IconName> = {
  free_grant: 'redeem',
  purchase: 'shopping-bag',
  story_spend: 'auto-stories',
  refund: 'replay',
};

/** The left-to-right mark keeps the sign in front of its number in Arabic. */
const withSign = (delta: number) => `\u200e${delta > 0 ? '+' : '−'}${Math.abs(delta)}`;

function HistoryRow({ reason, delta, createdAt }: LedgerRow) {
  const { t } = useTranslation('store');
  const language = useLanguage();
  return (
    <View accessible style={styles.row}>
      <Icon name={icons[reason]} size={22} color="primary" />
      <View style={styles.words}>
        <Text weight="bold">{t(`history.reasons.${reason}`)}</Text>
        <Text variant="small" color="muted">
          {formatDate(createdAt, language)}
        </Text>
      </View>
      <Text weight="bold" color={delta > 0 ? 'primary' : 'muted'}>
        {withSign(delta)}
      </Text>
    </View>
  );
}

export function CreditHistory() {
  const { t } = useTranslation(['store', 'common']);
  const { errorText } = useErrorText();
  const online = useOnline();
  const history = useCreditHistory();

  if (!history.data && !online) return null;
  return (
    <>
      {history.isPending && <LoadingState rows={2} />}
      {history.data?.length ? (
        <SettingsGroup title={t('history.title')}>
          {history.data.map((row) => (
            <HistoryRow key={row.id} {...row} />
          ))}
        </SettingsGroup>
      ) : (
        history.isSuccess && <Banner icon="history" message={t('history.empty')} />
      )}
      {history.isError && (
        <Banner
          tone="error"
          message={errorText(history.error)}
          action={{ label: t('common:actions.retry'), onPress: history.refetch }}
        />
      )}
      {history.hasNextPage && online && (
        <Button
          variant="text"
          label={t('history.more')}
          loading={history.isFetchingNextPage}
          onPress={history.fetchNextPage}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  words: { flex: 1 },
});
