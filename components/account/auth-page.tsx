import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CrescentDivider } from '@/components/ui/divider';
import { ScreenHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/layout';
import { ThemeScope } from '@/lib/theme/theme';

interface Props {
  title: string;
  intro: string;
  footer: ReactNode;
  children: ReactNode;
}

export function AuthPage({ title, intro, footer, children }: Props) {
  return (
    <ThemeScope name="night">
      <Screen header={<ScreenHeader />} footer={footer} contentStyle={styles.column}>
        <View style={styles.heading}>
          <Text role="heading" variant="storyTitle" color="primary" align="center">
            {title}
          </Text>
          <CrescentDivider />
          <Text color="muted" align="center">
            {intro}
          </Text>
        </View>
        {children}
      </Screen>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  column: { justifyContent: 'center' },
  heading: { gap: space.sm, marginBottom: space.md },
});
