import { useTranslation } from 'react-i18next';

import { CurrentPasswordField, NewPasswordField } from '@/components/account/account-fields';
import { SubmitButton } from '@/components/account/submit-button';
import { SettingsForm } from '@/components/settings/settings-form';
import { useServerForm } from '@/hooks/use-server-form';
import { changePassword } from '@/lib/api/account';
import type { ScreenProps } from '@/lib/routes';
import { replaceTokens } from '@/lib/session/tokens';
import { showToast } from '@/lib/stores/toast';
import { passwordChangeSchema } from '@shared/contracts/account';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation(['settings', 'auth']);
  const form = useServerForm(passwordChangeSchema, { currentPassword: '', password: '' }, async (values) => {
    await replaceTokens(await changePassword(values));
    showToast(t('password.done'));
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <SettingsForm
      title={t('password.title')}
      intro={t('password.intro')}
      footer={<SubmitButton form={form} label={t('password.submit')} />}
    >
      <CurrentPasswordField
        form={form}
        name="currentPassword"
        label={t('auth:fields.currentPassword')}
        next="password"
      />
      <NewPasswordField form={form} name="password" label={t('auth:fields.newPassword')} />
    </SettingsForm>
  );
}
