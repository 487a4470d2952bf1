import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useErrorText } from '@/hooks/use-error-text';
import { showToast } from '@/lib/stores/toast';

interface Props {
  resend: () => Promise<unknown>;
  onOtherEmail: () => void;
}

/** For a parent whose mailed code has not come. */
export function CodeHelp({ resend, onOtherEmail }: Props) {
  const { t } = useTranslation('auth');
  const { errorText } = useErrorText();
  const { mutate, isPending } = useMutation({
    mutationFn: resend,
    onSuccess: () => showToast(t('code.resent')),
    onError: (error) => showToast(errorText(error)),
  });

  return (
    <View>
      <Button variant="text" label={t('code.resend')} loading={isPending} onPress={mutate} />
      <Button variant="text" label={t('code.otherEmail')} onPress={onOtherEmail} />
    </View>
  );
}
