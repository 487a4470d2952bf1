import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/layout';
import { seekStory, useStoryPosition } from '@/hooks/use-playback';
import { SKIP_SEC } from '@/lib/playback/choices';
import { formatClock } from '@/lib/playback/clock-time';
import type { StorySummary } from '@shared/contracts/stories';

export function Scrubber({ story }: { story: StorySummary }) {
  const { t } = useTranslation('player');
  const positionSec = useStoryPosition(story);
  const [draggedSec, setDraggedSec] = useState<number>();
  const durationSec = story.durationSec ?? 0;
  const shownSec = Math.floor(draggedSec ?? positionSec);
  return (
    <View>
      <Slider
        label={t('position')}
        value={shownSec}
        valueText={t('positionValue', { elapsed: formatClock(shownSec), total: formatClock(durationSec) })}
        max={durationSec}
        step={SKIP_SEC}
        onChange={setDraggedSec}
        onCommit={(sec) => {
          seekStory(story, sec);
          setDraggedSec(undefined);
        }}
      />
      <View aria-hidden style={styles.times}>
        {[formatClock(shownSec), `−${formatClock(durationSec - shownSec)}`].map((time, index) => (
          <Text key={index} variant="small" color="muted" language="en" style={styles.time}>
            {time}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -space.md,
    pointerEvents: 'none',
  },
  time: { fontVariant: ['tabular-nums'] },
});
