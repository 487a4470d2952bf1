import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { ScreenHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet, SheetAction } from '@/components/ui/sheet';
import { useAfterClose } from '@/components/ui/use-after-close';
import { space } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDraft } from '@/hooks/use-draft';
import { clearDraft, goToStep } from '@/lib/stores/draft';
import { steps } from '@/lib/stories/choices';
import { useTheme } from '@/lib/theme/theme';

export function CreateHeader() {
  const { t } = useTranslation(['create', 'common']);
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { step, previousStep, isWorthKeeping } = useDraft();
  const [isLeaving, setLeaving] = useState(false);
  const { closeThen, onClosed } = useAfterClose(() => setLeaving(false));
  const position = steps.indexOf(step) + 1;

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !previousStep) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        goToStep(previousStep);
        return true;
      });
      return () => subscription.remove();
    }, [previousStep]),
  );

  function discard() {
    navigation.goBack();
    clearDraft();
  }

  return (
    <>
      <ScreenHeader
        title={t('title')}
        onBack={previousStep && (() => goToStep(previousStep))}
        trailing={
          <IconButton
            icon="close"
            label={t('common:actions.close')}
            onPress={isWorthKeeping ? () => setLeaving(true) : navigation.goBack}
          />
        }
      />
      <View
        accessible
        role="img"
        aria-label={t('step', { step: position, total: steps.length })}
        style={styles.steps}
      >
        {steps.map((name, index) => (
          <View
            key={name}
            style={[styles.step, { backgroundColor: index < position ? colors.primary : colors.border }]}
          />
        ))}
      </View>
      <Sheet
        visible={isLeaving}
        title={t('leave.title')}
        onClose={() => setLeaving(false)}
        onClosed={onClosed}
      >
        <SheetAction
          icon="bookmark-border"
          label={t('leave.keep')}
          onPress={() => closeThen(navigation.goBack)}
        />
        <SheetAction
          icon="delete-outline"
          label={t('leave.discard')}
          danger
          onPress={() => closeThen(discard)}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: 5, paddingHorizontal: space.gutter, paddingBottom: space.md },
  step: { flex: 1, height: 5, borderRadius: 2.5 },
});
