import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useIsCramped } from '@/components/ui/use-is-cramped';
import { useLanguage } from '@/lib/i18n/i18n';
import { findValue } from '@shared/catalogue';
import type { StorySummary } from '@shared/contracts/stories';

export function StoryHeading({ story }: { story: StorySummary }) {
  const { t } = useTranslation('player');
  const language = useLanguage();
  const isCramped = useIsCramped();
  const values = story.valueIds.flatMap((id) => findValue(id)?.labels[language] ?? []);
  return (
    <View>
      <Text
        role="heading"
        variant="storyTitle"
        size={isCramped ? 18 : 22}
        numberOfLines={3}
        align="center"
        language={story.language}
      >
        {story.title}
      </Text>
      <Text variant="small" color="muted" align="center">
        {[...values, t(`voices.${story.voice}`)].join('\u00a0· ')}
      </Text>
    </View>
  );
}
