import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/layout';
import type { ColorName } from '@/constants/palettes';
import { useTheme } from '@/lib/theme/theme';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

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
  useAnnouncement(isNews ? message : undefined);
  return (
    <View
      role={isNews ? 'alert' : undefined}
      aria-live={isNews ? 'polite' : undefined}
      style={[styles.banner, { backgroundColor: colors[look.fill], borderColor: colors[look.edge] }]}
    >
      <Icon name={icon ?? look.icon} size={20} color={look.accent} />
      <Text variant="small" color={look.ink} style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="text" {...action} style={styles.action} />}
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
  message: { flex: 1, paddingVertical: space.md },
  action: { maxWidth: '40%' },
});
