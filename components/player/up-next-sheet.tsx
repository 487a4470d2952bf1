import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoverThumbnail } from '@/components/cover/cover-thumbnail';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsKeptOffline } from '@/hooks/use-kept-audio';
import { playStory } from '@/hooks/use-playback';
import { removeFromUpNext } from '@/hooks/use-up-next';
import { formatList } from '@/lib/i18n/format';
import { useLanguage } from '@/lib/i18n/i18n';
import { useUpNext } from '@/lib/stores/up-next';
import type { StorySummary } from '@shared/contracts/stories';

import type { SheetProps } from './sheet-props';

export function UpNextSheet({ visible, onClose }: SheetProps) {
  const { t } = useTranslation('player');
  const navigation = useAppNavigation();
  const { stories } = useUpNext();
  const playNow = (story: StorySummary) => {
    onClose();
    playStory(story);
    navigation.navigate('Player', { storyId: story.id });
  };
  return (
    <Sheet visible={visible} onClose={onClose} title={t('upNext.title')}>
      <Text variant="small" color="muted">
        {t(stories.length > 0 ? 'upNext.hint' : 'upNext.empty')}
      </Text>
      {stories.map((story) => (
        <QueuedStory key={story.id} story={story} onPress={() => playNow(story)} />
      ))}
    </Sheet>
  );
}

function QueuedStory({ story, onPress }: { story: StorySummary; onPress: () => void }) {
  const { t } = useTranslation('player');
  const { id, title, language, childSnapshot } = story;
  const isKept = useIsKeptOffline(id);
  const names = formatList(
    childSnapshot.map(({ name }) => name),
    useLanguage(),
  );
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('upNext.playNow', { title })}
        onPress={onPress}
        style={[styles.row, styles.fill]}
      >
        <CoverThumbnail storyId={id} size={56} />
        <View style={styles.fill}>
          <Text weight="bold" align="start" language={language} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {isKept ? names : t('upNext.notKept')}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="remove-circle-outline"
        color="muted"
        label={t('upNext.removeStory', { title })}
        onPress={() => removeFromUpNext(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
});
