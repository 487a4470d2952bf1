import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { space, TOUCH_TARGET } from '@/constants/layout';
import { useUpNext } from '@/lib/stores/up-next';

import { UpNextSheet } from './up-next-sheet';

export function UpNextStrip({ afterId }: { afterId: string }) {
  const { t } = useTranslation('player');
  const first = useUpNext(({ stories }) => stories.find(({ id }) => id !== afterId));
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {first && (
        <Touchable onPress={() => setIsOpen(true)} style={styles.strip}>
          <Icon name="playlist-play" color="primary" />
          <Text variant="small" numberOfLines={1} style={styles.title}>
            {t('upNext.first', { title: first.title })}
          </Text>
          <Icon name="expand-less" size={20} color="muted" />
        </Touchable>
      )}
      <UpNextSheet visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  title: { flexShrink: 1 },
});
