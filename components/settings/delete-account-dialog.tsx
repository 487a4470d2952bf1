import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { useAccount, useDeleteAccount } from '@/hooks/use-account';
import { useErrorText } from '@/hooks/use-error-text';
import { foldForSearch } from '@shared/text';

export function DeleteAccountDialog({ visible, onCancel }: { visible: boolean; onCancel: () => void }) {
  const { t } = useTranslation('settings');
  const { errorText } = useErrorText();
  const credits = useAccount().data?.creditBalance ?? 0;
  const deletion = useDeleteAccount();
  const [typed, setTyped] = useState('');
  const word = t('delete.word');

  return (
    <Dialog
      destructive
      visible={visible}
      title={t('delete.title')}
      message={t('delete.message')}
      confirmLabel={t('delete.confirm')}
      confirmDisabled={foldForSearch(typed) !== foldForSearch(word)}
      loading={deletion.isPending}
      error={deletion.isError ? errorText(deletion.error) : undefined}
      onConfirm={deletion.mutate}
      onCancel={() => {
        setTyped('');
        deletion.reset();
        onCancel();
      }}
    >
      {credits > 0 && <Text weight="bold">{t('delete.creditsLost', { count: credits })}</Text>}
      <Field
        label={t('delete.typeWord', { word })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="done"
      />
    </Dialog>
  );
}
