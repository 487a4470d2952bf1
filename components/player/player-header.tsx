import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ui/header';

export function PlayerHeader({ title, children }: { title?: string; children?: ReactNode }) {
  const { t } = useTranslation('player');
  return <ScreenHeader title={title} backIcon="expand-more" backLabel={t('close')} trailing={children} />;
}
