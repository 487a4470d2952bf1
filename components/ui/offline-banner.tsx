import { useTranslation } from 'react-i18next';

import { useOnline } from '@/hooks/use-online';

import { Banner } from './banner';

export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Banner tone="warning" icon="cloud-off" message={message ?? t('offline.banner')} />
  );
}
