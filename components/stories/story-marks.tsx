import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsKeptOffline } from '@/hooks/use-kept-audio';
import { useIsUpNext } from '@/hooks/use-up-next';
import { formatDate } from '@/lib/i18n/format';
import { useLanguage } from '@/lib/i18n/i18n';
import type { StorySummary } from '@shared/contracts/stories';

/** When a story was made, and whether it is a favourite, on this phone, or up next. */
export function StoryMarks({ story }: { story: StorySummary }) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const marks = [
    { name: 'favourite', icon: 'favorite', applies: story.favourite },
    { name: 'kept', icon: 'offline-pin', applies: useIsKeptOffline(story.id) },
    { name: 'upNext', icon: 'playlist-add-check', applies: useIsUpNext(story.id) },
  ] as const;

  return (
    <View style={styles.marks}>
      <Text variant="small" color="muted">
        {formatDate(story.createdAt, language)}
      </Text>
      {marks
        .filter(({ applies }) => applies)
        .map(({ name, icon }) => (
          <View key={name} role="img" aria-label={t(`story.${name}`)}>
            <Icon name={icon} size={15} color="primary" />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
