import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/layout';
import { useDraft } from '@/hooks/use-draft';
import { goToStep } from '@/lib/stores/draft';

import { CreateHeader } from './create-header';

interface StepScreenProps {
  /** The content is a `List`, which scrolls by itself. */
  list?: boolean;
  tally?: { chosen: number; max: number };
  /** Shown by the button, where it is seen however far the list has scrolled. */
  hint?: string;
  children: ReactNode;
}

export function StepScreen({ list, tally, hint, children }: StepScreenProps) {
  const { t } = useTranslation(['create', 'common']);
  const { nextStep = 'review', canGoOn } = useDraft();
  return (
    <Screen
      scroll={!list}
      padded={!list}
      header={<CreateHeader />}
      footer={
        <>
          {hint ? <Banner tone="warning" message={hint} /> : <OfflineBanner message={t('offline')} />}
          <View style={styles.row}>
            {tally && <Text weight="bold">{t('chosen', tally)}</Text>}
            <Button
              label={t('common:actions.next')}
              disabled={!canGoOn}
              onPress={() => goToStep(nextStep)}
              style={styles.next}
            />
          </View>
        </>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  next: { flex: 1 },
});
