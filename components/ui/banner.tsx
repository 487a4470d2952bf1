import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/layout';
import type { ColorName } from '@/constants/palettes';
import { useTheme } from '@/lib/theme/theme';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';
import { useIsCramped } from './use-is-cramped';

type Tone = 'info' | 'warning' | 'error';

const tones: Record<Tone, Record<'fill' | 'edge' | 'ink' | 'accent', ColorName> & { icon: IconName }> = {
  info: { fill: 'surface', edge: 'border', ink: 'text', accent: 'primary', icon: 'info-outline' },
  warning: {
    fill: 'notice',
    edge: 'noticeBorder',
    ink: 'onNotice',
    accent: 'onNotice',
    icon: 'info-outline',
  },
  error: { fill: 'surface', edge: 'danger', ink: 'text', accent: 'danger', icon: 'error-outline' },
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, tone = 'info', icon, action }: BannerProps) {
  const { colors } = useTheme();
  const look = tones[tone];
  const isNews = tone !== 'info';
  const isStacked = useIsCramped();
  useAnnouncement(isNews ? message : undefined);
  return (
    <View
      role={isNews ? 'alert' : undefined}
      aria-live={isNews ? 'polite' : undefined}
      style={[styles.banner, { backgroundColor: colors[look.fill], borderColor: colors[look.edge] }]}
    >
      <Icon name={icon ?? look.icon} size={20} color={look.accent} />
      <View style={[styles.fill, !isStacked && styles.row]}>
        <Text variant="small" color={look.ink} style={[styles.message, !isStacked && styles.fill]}>
          {message}
        </Text>
        {action && <Button variant="text" {...action} style={isStacked ? styles.under : styles.beside} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { paddingVertical: space.md },
  beside: { maxWidth: '40%' },
  under: { alignSelf: 'flex-start', marginTop: -space.md, marginStart: -space.sm },
});
