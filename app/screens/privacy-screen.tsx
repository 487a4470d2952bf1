import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/layout';
import { useSession } from '@/lib/session/session';
import { ThemeScope } from '@/lib/theme/theme';

export function PrivacyScreen() {
  const { t } = useTranslation('privacy');
  const signedIn = useSession((session) => session.signedIn);

  return (
    <ThemeScope name={signedIn ? undefined : 'night'}>
      <Screen header={<ScreenHeader title={t('title')} />}>
        <Text size={18}>{t('intro')}</Text>
        {Object.values(t('sections', { returnObjects: true })).map(({ title, body }) => (
          <View key={title} tabIndex={0} style={styles.section}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="muted">{body}</Text>
          </View>
        ))}
      </Screen>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({ section: { gap: space.xs, marginTop: space.sm } });
