import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space, TOUCH_TARGET } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import type { IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

/** Headers do not scroll, so at the largest text sizes they would leave little room for the screen. */
const HEADER_FONT_SCALE = 1.4;

export function TabHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View style={[styles.header, styles.tab]}>
      <Text role="heading" variant="title" maxFontSizeMultiplier={HEADER_FONT_SCALE} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

interface ScreenHeaderProps {
  title?: string;
  onBack?: () => void;
  backIcon?: IconName;
  backLabel?: string;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  backIcon = 'arrow-back',
  backLabel,
  trailing,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.header, styles.pushed]}>
      <View style={styles.side}>
        <IconButton
          icon={backIcon}
          label={backLabel ?? t('actions.back')}
          onPress={onBack ?? navigation.goBack}
        />
      </View>
      {title ? (
        <Text
          role="heading"
          variant="heading"
          align="center"
          maxFontSizeMultiplier={HEADER_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: space.sm,
  },
  tab: { minHeight: 68, gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.lg },
  pushed: { paddingHorizontal: 10 },
  title: { flexShrink: 1 },
  side: { flex: 1, minWidth: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
});
