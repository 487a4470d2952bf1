import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoverThumbnail } from '@/components/cover/cover-thumbnail';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/layout';
import { useStory } from '@/hooks/use-story';
import { choose } from '@/lib/stores/draft';

export function SequelCard({ storyId }: { storyId: string }) {
  const { t } = useTranslation('create');
  const story = useStory(storyId).data;
  return (
    <Card style={styles.card}>
      <CoverThumbnail storyId={storyId} />
      <View style={styles.words}>
        <Text variant="small" color="muted">
          {t('sequel.continues')}
        </Text>
        <Text variant="storyTitle" size={16} language={story?.language} align="start">
          {story?.title}
        </Text>
      </View>
      <IconButton
        icon="link-off"
        color="muted"
        label={t('sequel.remove')}
        onPress={() => choose({ sequelOf: null })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingEnd: space.xs,
  },
  words: { flex: 1 },
});
