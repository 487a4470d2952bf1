import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/lib/theme/theme';
import type { Gender } from '@shared/enums';

const looks = {
  boy: { fill: 'selected', edge: 'outline', ink: 'primary' },
  girl: { fill: 'notice', edge: 'gold', ink: 'onNotice' },
} as const;

/** A child's initial or, without a name, a plain figure. Like the covers, it has no face. */
export function ChildAvatar({
  name = '',
  gender,
  size = 44,
}: {
  name?: string;
  gender: Gender;
  size?: number;
}) {
  const { colors } = useTheme();
  const { fill, edge, ink } = looks[gender];
  const initial = /(?!\p{Lm})\p{L}/u.exec(name)?.[0].toUpperCase();
  return (
    <View
      aria-hidden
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
      {initial ? (
        <Text
          variant="storyTitle"
          size={Math.round(size * 0.44)}
          color={ink}
          align="center"
          allowFontScaling={false}
        >
          {initial}
        </Text>
      ) : (
        <Icon name={gender} size={Math.round(size * 0.8)} color={ink} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
