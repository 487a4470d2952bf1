import { StyleSheet, View } from 'react-native';

import { CoverArch } from '@/components/cover/cover-arch';
import { Appear } from '@/components/ui/appear';
import { Text } from '@/components/ui/text';
import { useIsCramped } from '@/components/ui/use-is-cramped';
import { space } from '@/constants/layout';
import { useTheme } from '@/lib/theme/theme';
import type { Language } from '@shared/enums';

const FADE_MS = 900;
const UNWRITTEN_LINES = ['100%', '92%', '58%'] as const;

interface GrowingStoryProps {
  storyId: string;
  title: string;
  paragraphs: string[];
  language: Language | undefined;
  isWriting: boolean;
}

export function GrowingStory({ storyId, title, paragraphs, language, isWriting }: GrowingStoryProps) {
  const { colors } = useTheme();
  const isCramped = useIsCramped();
  return (
    <View tabIndex={0} style={styles.story}>
      <CoverArch storyId={storyId} width={isCramped ? 76 : 130} breathing />
      {title ? (
        <Appear durationMs={FADE_MS}>
          <Text
            role="heading"
            variant="storyTitle"
            size={isCramped ? 20 : undefined}
            color="primary"
            align="center"
            language={language}
            style={styles.title}
          >
            {title}
          </Text>
        </Appear>
      ) : (
        <View style={[styles.unwrittenTitle, { backgroundColor: colors.selected }]} />
      )}
      {paragraphs.map((paragraph, index) => (
        <Appear key={index} durationMs={FADE_MS}>
          <Text variant="story" language={language}>
            {paragraph}
          </Text>
        </Appear>
      ))}
      {isWriting &&
        UNWRITTEN_LINES.map((width) => (
          <View key={width} style={[styles.unwrittenLine, { width, backgroundColor: colors.surface }]} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  story: { gap: 18 },
  title: { paddingHorizontal: space.xl },
  unwrittenTitle: {
    width: '60%',
    height: 20,
    borderRadius: 10,
    alignSelf: 'center',
    marginVertical: space.sm,
  },
  unwrittenLine: { height: 12, borderRadius: 6 },
});
