import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ui/header';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

interface Props {
  title: string;
  intro: string;
  footer: ReactNode;
  children: ReactNode;
}

export function SettingsForm({ title, intro, footer, children }: Props) {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      <OfflineBanner message={t('offline')} />
      <Text color="muted">{intro}</Text>
      {children}
    </Screen>
  );
}
