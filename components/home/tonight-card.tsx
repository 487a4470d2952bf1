import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoverArch } from '@/components/cover/cover-arch';
import { useCardStyle } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useHasLargeText } from '@/components/ui/use-has-large-text';
import { space } from '@/constants/layout';
import { useOnline } from '@/hooks/use-online';
import { useStartStory } from '@/hooks/use-start-story';
import { useTonight } from '@/hooks/use-tonight';
import { formatFacts, formatList } from '@/lib/i18n/format';
import { useLanguage } from '@/lib/i18n/i18n';
import { useTheme } from '@/lib/theme/theme';
import { findValue } from '@shared/catalogue';
import type { StorySummary } from '@shared/contracts/stories';

const inks = {
  hero: { label: 'heroAccent', title: 'onHero', detail: 'onHero' },
  quiet: { label: 'onNotice', title: 'text', detail: 'muted' },
} as const;

/** Home has one solid card. This is it, unless there is a story to continue. */
export function TonightCard({ library, isHero }: { library: StorySummary[]; isHero: boolean }) {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const language = useLanguage();
  const card = useCardStyle();
  const hasLargeText = useHasLargeText();
  const online = useOnline();
  const { review } = useStartStory();
  const tonight = useTonight(library);
  if (!tonight || !online) return null;

  const ink = inks[isHero ? 'hero' : 'quiet'];
  const valueNames = tonight.choices.valueIds.flatMap((id) => findValue(id)?.labels[language] ?? []);
  return (
    <Touchable
      onPress={() => review(tonight.choices)}
      style={[card, styles.card, isHero && { backgroundColor: colors.hero, borderColor: colors.hero }]}
    >
      {!hasLargeText && <CoverArch storyId={tonight.choices.valueIds.join()} width={isHero ? 68 : 48} />}
      <View style={styles.words}>
        <Text variant="small" weight="bold" color={ink.label}>
          {t('tonight.title')}
        </Text>
        <Text variant="storyTitle" size={isHero ? 20 : 18} color={ink.title}>
          {formatFacts(valueNames, language)}
        </Text>
        <Text variant="small" color={ink.detail} numberOfLines={3}>
          {t('tonight.offer', { names: formatList(tonight.childNames, language) })}
        </Text>
      </View>
      <Icon name="chevron-right" color={ink.detail} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: 13, paddingEnd: space.sm },
  words: { flex: 1 },
});
