import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StoryRow } from '@/components/stories/story-row';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { StorySummary } from '@shared/contracts/stories';

export function RecentStories({ stories }: { stories: StorySummary[] }) {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  return (
    <View role="group" aria-label={t('recent')}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading" style={styles.title}>
          {t('recent')}
        </Text>
        <Button
          variant="text"
          label={t('seeAll')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
          style={styles.seeAll}
        />
      </View>
      {stories.map((story) => (
        <StoryRow key={story.id} story={story} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
  seeAll: { marginHorizontal: -space.sm },
});
