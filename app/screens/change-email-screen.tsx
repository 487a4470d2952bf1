import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { CodeField, CurrentPasswordField, EmailField } from '@/components/account/account-fields';
import { CodeHelp } from '@/components/account/code-help';
import { SubmitButton } from '@/components/account/submit-button';
import { SettingsForm } from '@/components/settings/settings-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useServerForm } from '@/hooks/use-server-form';
import { changeEmail, requestEmailCode } from '@/lib/api/account';
import { cacheAccount } from '@/lib/offline/queries';
import { showToast } from '@/lib/stores/toast';
import { emailChangeSchema, emailCodeSchema } from '@shared/contracts/account';
import { MAILED_CODE_MINUTES } from '@shared/limits';

type CodeRequest = z.infer<typeof emailCodeSchema>;

export function ChangeEmailScreen() {
  const { t } = useTranslation(['settings', 'auth']);
  const [sent, setSent] = useState<CodeRequest>();
  const form = useServerForm(emailCodeSchema, { email: '', currentPassword: '' }, async (request) => {
    await requestEmailCode(request);
    setSent(request);
  });

  if (sent) return <CodeStep request={sent} onOtherEmail={() => setSent(undefined)} />;
  return (
    <SettingsForm
      title={t('email.title')}
      intro={t('email.intro')}
      footer={<SubmitButton form={form} label={t('auth:code.send')} />}
    >
      <EmailField form={form} name="email" label={t('auth:fields.newEmail')} next="currentPassword" />
      <CurrentPasswordField form={form} name="currentPassword" label={t('auth:fields.currentPassword')} />
    </SettingsForm>
  );
}

function CodeStep({ request, onOtherEmail }: { request: CodeRequest; onOtherEmail: () => void }) {
  const { t } = useTranslation(['settings', 'auth']);
  const navigation = useAppNavigation();
  const { email } = request;
  const form = useServerForm(emailChangeSchema, { email, code: '' }, async (values) => {
    await cacheAccount(await changeEmail(values));
    showToast(t('email.done'));
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <SettingsForm
      title={t('email.title')}
      intro={t('email.codeIntro', { email, minutes: MAILED_CODE_MINUTES })}
      footer={<SubmitButton form={form} label={t('email.submit')} />}
    >
      <CodeField form={form} name="code" label={t('auth:fields.code')} />
      <CodeHelp resend={() => requestEmailCode(request)} onOtherEmail={onOtherEmail} />
    </SettingsForm>
  );
}
