import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmailField, NewPasswordField } from '@/components/account/account-fields';
import { AuthPage } from '@/components/account/auth-page';
import { SubmitButton } from '@/components/account/submit-button';
import { Button } from '@/components/ui/button';
import { useServerForm } from '@/hooks/use-server-form';
import { signUp } from '@/lib/api/auth';
import { useLanguage } from '@/lib/i18n/i18n';
import type { ScreenProps } from '@/lib/routes';
import { beginSession } from '@/lib/session/session';
import { signupSchema } from '@shared/contracts/auth';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation('auth');
  const uiLanguage = useLanguage();
  const form = useServerForm(signupSchema, { email: route.params?.email ?? '', password: '' }, (values) =>
    signUp({ ...values, uiLanguage }).then(beginSession),
  );

  return (
    <AuthPage
      title={t('signUp.title')}
      intro={t('signUp.intro')}
      footer={<SubmitButton form={form} label={t('signUp.submit')} />}
    >
      <EmailField form={form} name="email" label={t('fields.email')} next="password" />
      <NewPasswordField form={form} name="password" label={t('fields.password')} />
      <View>
        <Button variant="text" label={t('signUp.privacy')} onPress={() => navigation.navigate('Privacy')} />
        <Button
          variant="text"
          label={t('signUp.toSignIn')}
          onPress={() => navigation.replace('SignIn', { email: form.getValues('email') })}
        />
      </View>
    </AuthPage>
  );
}
