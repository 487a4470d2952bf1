import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCardStyle } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useHasLargeText } from '@/components/ui/use-has-large-text';
import { space } from '@/constants/layout';
import { useTimerText } from '@/hooks/use-timer-text';

interface TileProps {
  icon: IconName;
  value: string;
  /** With a label, it opens that setting. Without one, it is itself one of several choices. */
  label?: string;
  isSet: boolean;
  onPress: () => void;
}

/** Three fit in a row, and with large text each has its own. */
export function Tile({ icon, value, label, isSet, onPress }: TileProps) {
  const isChoice = label === undefined;
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isChoice ? isSet : undefined}
      onPress={onPress}
      style={[useCardStyle(isChoice && isSet), styles.tile, hasLargeText && styles.wide]}
    >
      <Icon name={icon} size={isChoice ? 28 : 22} color={isSet ? 'primary' : 'muted'} />
      <Text variant={isChoice ? 'small' : 'body'} weight="bold" align="center" style={styles.value}>
        {value}
      </Text>
      {!isChoice && (
        <Text variant="small" color="muted" align="center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function TimerTile({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('player');
  const { text, isSet } = useTimerText();
  return <Tile icon="bedtime" label={t('timer.title')} value={text} isSet={isSet} onPress={onPress} />;
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
  },
  wide: { flexBasis: '60%' },
  value: { fontVariant: ['tabular-nums'] },
});
