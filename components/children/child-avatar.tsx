import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useTheme } from '@/lib/theme/theme';
import type { Gender } from '@shared/enums';

const looks = {
  boy: { icon: 'face-6', fill: 'selected', edge: 'border', ink: 'primary' },
  girl: { icon: 'face-3', fill: 'notice', edge: 'noticeBorder', ink: 'onNotice' },
} as const;

export function ChildAvatar({ gender, size = 44 }: { gender: Gender; size?: number }) {
  const { colors } = useTheme();
  const { icon, fill, edge, ink } = looks[gender];
  return (
    <View
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors[fill],
          borderColor: colors[edge],
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.6)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
