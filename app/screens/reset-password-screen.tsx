import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeField, EmailField, NewPasswordField } from '@/components/account/account-fields';
import { AuthPage } from '@/components/account/auth-page';
import { CodeHelp } from '@/components/account/code-help';
import { SubmitButton } from '@/components/account/submit-button';
import { useServerForm } from '@/hooks/use-server-form';
import { requestResetCode, resetPassword } from '@/lib/api/auth';
import type { ScreenProps } from '@/lib/routes';
import { beginSession } from '@/lib/session/session';
import { resetCodeSchema, resetPasswordSchema } from '@shared/contracts/auth';
import { MAILED_CODE_MINUTES } from '@shared/limits';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation('auth');
  const [sentTo, setSentTo] = useState<string>();
  const form = useServerForm(resetCodeSchema, { email: route.params?.email ?? '' }, async (values) => {
    await requestResetCode(values);
    setSentTo(values.email);
  });

  if (sentTo) return <NewPasswordStep email={sentTo} onOtherEmail={() => setSentTo(undefined)} />;
  return (
    <AuthPage
      title={t('reset.title')}
      intro={t('reset.intro')}
      footer={<SubmitButton form={form} label={t('code.send')} />}
    >
      <EmailField form={form} name="email" label={t('fields.email')} />
    </AuthPage>
  );
}

function NewPasswordStep({ email, onOtherEmail }: { email: string; onOtherEmail: () => void }) {
  const { t } = useTranslation('auth');
  const form = useServerForm(resetPasswordSchema, { email, code: '', password: '' }, (values) =>
    resetPassword(values).then(beginSession),
  );

  return (
    <AuthPage
      title={t('reset.codeTitle')}
      intro={t('reset.codeIntro', { email, minutes: MAILED_CODE_MINUTES })}
      footer={<SubmitButton form={form} label={t('reset.submit')} />}
    >
      <CodeField form={form} name="code" label={t('fields.code')} next="password" />
      <NewPasswordField form={form} name="password" label={t('fields.newPassword')} />
      <CodeHelp resend={() => requestResetCode({ email })} onOtherEmail={onOtherEmail} />
    </AuthPage>
  );
}
