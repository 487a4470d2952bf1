import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ui/header';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { useAccount } from '@/hooks/use-account';

import { BalanceCard } from './balance-card';
import { CreditHistory } from './credit-history';

/** The balance and its history, around whatever can be bought. */
export function StorePage({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  const { t } = useTranslation('store');
  const { data: account } = useAccount();
  return (
    <Screen header={<ScreenHeader title={t('title')} />} footer={footer}>
      <OfflineBanner message={t('offline')} />
      {account && <BalanceCard balance={account.creditBalance} />}
      {children}
      <CreditHistory />
    </Screen>
  );
}
