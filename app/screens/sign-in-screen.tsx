import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CurrentPasswordField, EmailField } from '@/components/account/account-fields';
import { AuthPage } from '@/components/account/auth-page';
import { SubmitButton } from '@/components/account/submit-button';
import { Button } from '@/components/ui/button';
import { useServerForm } from '@/hooks/use-server-form';
import { logIn } from '@/lib/api/auth';
import type { ScreenProps } from '@/lib/routes';
import { beginSession } from '@/lib/session/session';
import { loginSchema } from '@shared/contracts/auth';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const form = useServerForm(loginSchema, { email: route.params?.email ?? '', password: '' }, (values) =>
    logIn(values).then(beginSession),
  );
  const typedSoFar = () => ({ email: form.getValues('email') });

  return (
    <AuthPage
      title={t('signIn.title')}
      intro={t('signIn.intro')}
      footer={<SubmitButton form={form} label={t('signIn.submit')} />}
    >
      <EmailField form={form} name="email" label={t('fields.email')} next="password" />
      <CurrentPasswordField form={form} name="password" label={t('fields.password')} />
      <View>
        <Button
          variant="text"
          label={t('signIn.forgot')}
          onPress={() => navigation.navigate('ResetPassword', typedSoFar())}
        />
        <Button
          variant="text"
          label={t('signIn.toSignUp')}
          onPress={() => navigation.replace('SignUp', typedSoFar())}
        />
      </View>
    </AuthPage>
  );
}
