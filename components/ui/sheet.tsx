import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BUTTON_HEIGHT, MAX_CONTENT_WIDTH, radius, space } from '@/constants/layout';
import { useTheme } from '@/lib/theme/theme';

import { Appear } from './appear';
import { useCardStyle } from './card';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Overlay, type OverlayProps } from './overlay';
import { Text } from './text';
import { Touchable } from './touchable';

export function Sheet({ children, footer, ...overlay }: OverlayProps & { footer?: ReactNode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay {...overlay} place="flex-end">
      <Appear
        rise={48}
        style={[
          styles.sheet,
          {
            backgroundColor: colors.background,
            borderColor: colors.border,
            paddingBottom: bottom + space.md,
          },
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
            {overlay.title}
          </Text>
          <IconButton icon="close" label={t('actions.close')} onPress={overlay.onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.section}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.section}>{footer}</View>}
      </Appear>
    </Overlay>
  );
}

interface SheetActionProps {
  icon: IconName;
  label: string;
  description?: string;
  onPress: () => void;
  danger?: boolean;
  disabled?: boolean;
}

export function SheetAction({ icon, label, description, onPress, danger, disabled }: SheetActionProps) {
  return (
    <Touchable onPress={onPress} disabled={disabled} style={[useCardStyle(), styles.action]}>
      <Icon name={icon} color={danger ? 'danger' : 'primary'} />
      <View style={styles.words}>
        <Text weight="bold" color={danger ? 'danger' : 'text'}>
          {label}
        </Text>
        {description ? (
          <Text variant="small" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopWidth: 1,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10, paddingTop: space.md },
  title: { flex: 1, paddingHorizontal: 10 },
  section: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  action: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  words: { flex: 1 },
});
