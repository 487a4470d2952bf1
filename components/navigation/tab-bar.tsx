import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MiniPlayer } from '@/components/player/mini-player';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/layout';
import { useDirection } from '@/lib/i18n/i18n';
import type { TabParams } from '@/lib/routes';
import { useTheme } from '@/lib/theme/theme';

const tabs = {
  Home: { icon: 'home', label: 'tabs.home' },
  Library: { icon: 'auto-stories', label: 'tabs.library' },
  Children: { icon: 'face', label: 'tabs.children' },
  Settings: { icon: 'settings', label: 'tabs.settings' },
} as const;

/** Four labels share one line. On iOS, a long press shows one at full size. */
const LABEL_FONT_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dir = useDirection();

  return (
    <View {...{ dir }} style={{ backgroundColor: colors.background, paddingBottom: insets.bottom }}>
      <MiniPlayer />
      <View role="tablist" style={[styles.bar, { borderColor: colors.border }]}>
        {state.routes.map(({ key, name }, index) => {
          const { icon, label } = tabs[name as keyof TabParams];
          const selected = index === state.index;
          const color = selected ? 'primary' : 'muted';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={t(label)}
              aria-selected={selected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(label)}
              style={styles.tab}
              onPress={() => {
                const press = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                if (!selected && !press.defaultPrevented) navigation.navigate(name);
              }}
            >
              <Icon name={icon} color={color} />
              <Text
                variant="caption"
                color={color}
                weight={selected ? 'bold' : 'regular'}
                align="center"
                maxFontSizeMultiplier={LABEL_FONT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: space.xs, borderTopWidth: 1 },
  // All four are equally wide, unless a long label needs more.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
  },
});
