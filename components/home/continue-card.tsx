import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoverThumbnail } from '@/components/cover/cover-thumbnail';
import { PlayButton } from '@/components/stories/play-button';
import { LeftToRight } from '@/components/ui/left-to-right';
import { ProgressBar } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useHasLargeText } from '@/components/ui/use-has-large-text';
import { useIsCramped } from '@/components/ui/use-is-cramped';
import { radius, space } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatClock } from '@/lib/playback/clock-time';
import { ThemeScope, useTheme } from '@/lib/theme/theme';
import type { StorySummary } from '@shared/contracts/stories';

interface ContinueCardProps {
  story: StorySummary;
  positionSec: number;
  fraction: number;
}

export function ContinueCard({ story, positionSec, fraction }: ContinueCardProps) {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const isCramped = useIsCramped();
  const hasLargeText = useHasLargeText();

  return (
    <View
      role="group"
      aria-label={t('continue.title')}
      style={[styles.card, { backgroundColor: colors.hero }]}
    >
      <View style={styles.row}>
        <Touchable
          onPress={() => navigation.navigate('Player', { storyId: story.id })}
          style={[styles.row, styles.fill]}
        >
          {!hasLargeText && <CoverThumbnail storyId={story.id} size={isCramped ? 52 : 84} />}
          <View style={styles.fill}>
            <Text variant="small" weight="bold" color="heroAccent">
              {t('continue.title')}
            </Text>
            <Text
              variant="storyTitle"
              size={isCramped ? 16 : 18}
              color="onHero"
              language={story.language}
              align="start"
              numberOfLines={3}
            >
              {story.title}
            </Text>
          </View>
        </Touchable>
        <ThemeScope name="night">
          <PlayButton story={story} variant="filled" size={52} />
        </ThemeScope>
      </View>
      <View style={styles.row}>
        <LeftToRight style={styles.fill}>
          <ProgressBar
            value={fraction}
            label={t('continue.progress')}
            color="heroAccent"
            trackColor="heroTrack"
          />
        </LeftToRight>
        <Text variant="small" color="onHero">
          {t('continue.position', {
            position: formatClock(positionSec),
            duration: formatClock(story.durationSec ?? 0),
          })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14, borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
});
