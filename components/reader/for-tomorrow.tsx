import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/layout';
import { useLanguage } from '@/lib/i18n/i18n';
import { useTheme } from '@/lib/theme/theme';
import { breakfastQuestion, findValue } from '@shared/catalogue';
import type { StorySummary } from '@shared/contracts/stories';

/** It speaks to the parent, so it is in the interface's language, whatever the story's. */
export function ForTomorrow({ story }: { story: StorySummary }) {
  const { t } = useTranslation('reader');
  const { colors } = useTheme();
  const language = useLanguage();
  const question = breakfastQuestion(story, language);
  if (!question) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Icon name="wb-twilight" color="primary" />
        <Text role="heading" variant="heading">
          {t('tomorrow.title')}
        </Text>
      </View>
      <Text variant="small" color="muted">
        {t('tomorrow.values')}
      </Text>
      <View style={styles.row}>
        {story.valueIds
          .flatMap((id) => findValue(id) ?? [])
          .map(({ id, labels }) => (
            <View
              key={id}
              style={[styles.value, { backgroundColor: colors.selected, borderColor: colors.border }]}
            >
              <Text variant="small" weight="bold">
                {labels[language]}
              </Text>
            </View>
          ))}
      </View>
      <View style={styles.question}>
        <Text variant="small" color="muted">
          {t('tomorrow.question')}
        </Text>
        <Text variant="story">{question}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  value: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
  question: { marginTop: space.sm, gap: space.xs },
});
