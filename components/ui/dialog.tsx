import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space } from '@/constants/layout';
import { useTheme } from '@/lib/theme/theme';

import { Button } from './button';
import { ErrorNote } from './error-note';
import { Overlay } from './overlay';
import { Text } from './text';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  onClosed?: () => void;
  destructive?: boolean;
  loading?: boolean;
  confirmDisabled?: boolean;
  error?: string;
  children?: ReactNode;
}

export function Dialog({
  visible,
  title,
  message,
  onCancel,
  onClosed,
  error,
  children,
  ...buttons
}: DialogProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay visible={visible} title={title} onClose={onCancel} onClosed={onClosed} place="center">
      <View
        style={[
          styles.dialog,
          { backgroundColor: colors.background, borderColor: colors.border, marginBottom: bottom + space.lg },
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
          {children}
          {error ? <ErrorNote message={error} /> : null}
          <View style={styles.buttons}>
            <Button
              label={buttons.confirmLabel}
              variant={buttons.destructive ? 'danger' : 'primary'}
              loading={buttons.loading}
              disabled={buttons.confirmDisabled}
              onPress={buttons.onConfirm}
            />
            <Button label={buttons.cancelLabel ?? t('actions.cancel')} variant="outline" onPress={onCancel} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '88%',
    maxWidth: 400,
    alignSelf: 'center',
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  content: { gap: space.md, padding: space.gutter },
  buttons: { gap: space.sm, marginTop: space.sm },
});
