import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/layout';
import { useIsKeptOffline } from '@/hooks/use-kept-audio';
import { useIsUpNext } from '@/hooks/use-up-next';
import { formatDate, formatFacts } from '@/lib/i18n/format';
import { useLanguage } from '@/lib/i18n/i18n';
import type { StorySummary } from '@shared/contracts/stories';

interface StoryFactsProps {
  story: StorySummary;
  names: string;
  detailed?: boolean;
}

/** Who a finished story is about and how long it is. In detail, also its date and its marks. */
export function StoryFacts({ story, names, detailed }: StoryFactsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const length = t('minutes', { count: Math.max(1, Math.round((story.durationSec ?? 0) / 60)) });

  return (
    <View style={!detailed && styles.line}>
      <Text variant="small" color="muted" numberOfLines={1} style={styles.names}>
        {names}
      </Text>
      <View style={[styles.line, styles.wrapping]}>
        <Text variant="small" color="muted">
          {formatFacts([detailed ? formatDate(story.createdAt, language) : '', length], language).trimStart()}
        </Text>
        {detailed && <Marks story={story} />}
      </View>
    </View>
  );
}

function Marks({ story }: { story: StorySummary }) {
  const { t } = useTranslation('library');
  const marks = [
    { name: 'favourite', icon: 'favorite', applies: story.favourite },
    { name: 'kept', icon: 'offline-pin', applies: useIsKeptOffline(story.id) },
    { name: 'upNext', icon: 'playlist-add-check', applies: useIsUpNext(story.id) },
  ] as const;

  return marks
    .filter(({ applies }) => applies)
    .map(({ name, icon }) => (
      <View key={name} role="img" aria-label={t(`story.${name}`)}>
        <Icon name={icon} size={15} color="primary" />
      </View>
    ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space.xs },
  wrapping: { flexWrap: 'wrap' },
  names: { flexShrink: 1 },
});
