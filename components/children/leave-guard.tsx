import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { useAfterClose } from '@/components/ui/use-after-close';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Asks before the back arrow, the Back button or a swipe throws typed text away. */
export function LeaveGuard({ active }: { active: boolean }) {
  const { t } = useTranslation('children');
  const navigation = useAppNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction>();
  const { closeThen, onClosed } = useAfterClose(() => setWayOut(undefined));
  usePreventRemove(active, ({ data }) => setWayOut(data.action));

  return (
    <Dialog
      visible={wayOut !== undefined}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      destructive
      onConfirm={() => wayOut && closeThen(() => navigation.dispatch(wayOut))}
      onClosed={onClosed}
      onCancel={() => setWayOut(undefined)}
    />
  );
}
