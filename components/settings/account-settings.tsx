import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { SettingsGroup, SettingsRow } from '@/components/ui/settings-row';
import { signOut, useExportAccount } from '@/hooks/use-account';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useErrorText } from '@/hooks/use-error-text';
import { useOnline } from '@/hooks/use-online';
import { showToast } from '@/lib/stores/toast';

import { DeleteAccountDialog } from './delete-account-dialog';

export function AccountSettings() {
  const { t } = useTranslation('settings');
  const { errorText } = useErrorText();
  const { navigate } = useAppNavigation();
  const offline = !useOnline();
  const exporting = useExportAccount();
  const [dialog, setDialog] = useState<'signOut' | 'delete'>();
  const close = () => setDialog(undefined);

  return (
    <>
      <SettingsGroup title={t('groups.account')}>
        <SettingsRow
          icon="mail-outline"
          label={t('email.title')}
          disabled={offline}
          onPress={() => navigate('ChangeEmail')}
        />
        <SettingsRow
          icon="lock-outline"
          label={t('password.title')}
          disabled={offline}
          onPress={() => navigate('ChangePassword')}
        />
        <SettingsRow
          icon="save-alt"
          label={t('export.action')}
          value={exporting.isPending ? t('export.working') : undefined}
          disabled={offline || exporting.isPending}
          onPress={() =>
            exporting.mutate(t('export.fileName'), { onError: (error) => showToast(errorText(error)) })
          }
        />
        <SettingsRow icon="shield" label={t('privacy')} onPress={() => navigate('Privacy')} />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow icon="logout" label={t('signOut.action')} onPress={() => setDialog('signOut')} />
        <SettingsRow
          danger
          icon="delete-outline"
          label={t('delete.action')}
          disabled={offline}
          onPress={() => setDialog('delete')}
        />
      </SettingsGroup>
      <Dialog
        visible={dialog === 'signOut'}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        onConfirm={signOut}
        onCancel={close}
      />
      <DeleteAccountDialog visible={dialog === 'delete'} onCancel={close} />
    </>
  );
}
