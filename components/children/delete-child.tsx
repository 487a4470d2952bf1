import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { useAfterClose } from '@/components/ui/use-after-close';
import { useDeleteChild } from '@/hooks/use-children';
import { useErrorText } from '@/hooks/use-error-text';
import { useOnline } from '@/hooks/use-online';
import type { Child } from '@shared/contracts/children';

export function DeleteChild({ child, onDeleted }: { child: Child; onDeleted: () => void }) {
  const { t } = useTranslation(['children', 'common']);
  const { errorText } = useErrorText();
  const online = useOnline();
  const deletion = useDeleteChild();
  const [isAsking, setAsking] = useState(false);
  const { closeThen, onClosed } = useAfterClose(() => setAsking(false));

  function ask() {
    deletion.reset();
    setAsking(true);
  }

  return (
    <>
      <IconButton icon="delete-outline" label={t('delete.action')} disabled={!online} onPress={ask} />
      <Dialog
        visible={isAsking}
        title={t('delete.title', { name: child.name })}
        message={t('delete.message')}
        confirmLabel={t('common:actions.delete')}
        destructive
        loading={deletion.isPending}
        error={deletion.error ? errorText(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(child.id, { onSuccess: () => closeThen(onDeleted) })}
        onClosed={onClosed}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
