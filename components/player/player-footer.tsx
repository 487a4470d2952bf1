import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { space } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Story } from '@shared/contracts/stories';

import { ShareSheet } from './share-sheet';

export function PlayerFooter({ story }: { story: Story }) {
  const { t } = useTranslation(['player', 'reader']);
  const navigation = useAppNavigation();
  const [isSharing, setIsSharing] = useState(false);
  return (
    <View style={styles.row}>
      <Button
        variant="outline"
        icon="menu-book"
        label={t('reader:title')}
        onPress={() => navigation.navigate('ReadAlong', { storyId: story.id })}
        style={styles.button}
      />
      <Button
        variant="outline"
        icon="ios-share"
        label={t('share.title')}
        onPress={() => setIsSharing(true)}
        style={styles.button}
      />
      <ShareSheet story={story} visible={isSharing} onClose={() => setIsSharing(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1, paddingHorizontal: space.sm },
});
