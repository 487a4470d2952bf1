import { useTranslation } from 'react-i18next';

import { AccountCard } from '@/components/settings/account-card';
import { AccountSettings } from '@/components/settings/account-settings';
import { AppSettings } from '@/components/settings/app-settings';
import { StoryDefaults } from '@/components/settings/story-defaults';
import { Banner } from '@/components/ui/banner';
import { TabHeader } from '@/components/ui/header';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { LoadingState } from '@/components/ui/states';
import { space } from '@/constants/layout';
import { useAccount } from '@/hooks/use-account';
import { useErrorText } from '@/hooks/use-error-text';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { errorText } = useErrorText();
  const { data: account, error, isLoading, refetch } = useAccount();

  return (
    <Screen inTabs header={<TabHeader title={t('common:tabs.settings')} />} contentStyle={{ gap: space.lg }}>
      <OfflineBanner message={t('offline')} />
      {isLoading && <LoadingState rows={2} />}
      {error && !account && (
        <Banner
          tone="error"
          message={errorText(error)}
          action={{ label: t('common:actions.retry'), onPress: refetch }}
        />
      )}
      {account && <AccountCard account={account} />}
      <AppSettings />
      {account && <StoryDefaults account={account} />}
      <AccountSettings />
    </Screen>
  );
}
