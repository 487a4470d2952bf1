import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { SettingsGroup } from '@/components/ui/settings-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/layout';
import { useDraft } from '@/hooks/use-draft';
import { formatFacts, formatList } from '@/lib/i18n/format';
import { useLanguage } from '@/lib/i18n/i18n';
import { languageNames } from '@/lib/i18n/languages';
import { reviseStep } from '@/lib/stores/draft';
import type { Step } from '@/lib/stories/choices';
import { findChallenge, findValue } from '@shared/catalogue';
import { tidyText } from '@shared/text';

export function ReviewLines() {
  const { t } = useTranslation(['create', 'common']);
  const language = useLanguage();
  const { choices, childNames } = useDraft();
  const valueNames = choices.valueIds.flatMap((id) => findValue(id)?.labels[language] ?? []);
  const narration = [languageNames[choices.language], t(`common:voices.${choices.voice}.name`)];

  const lines: { step: Exclude<Step, 'review'>; icon: IconName; answer?: string }[] = [
    { step: 'children', icon: 'face', answer: formatList(childNames, language) },
    { step: 'values', icon: 'spa', answer: formatFacts(valueNames, language) },
    {
      step: 'challenge',
      icon: 'volunteer-activism',
      answer: findChallenge(choices.challengeId ?? '')?.labels[language],
    },
    { step: 'theme', icon: 'landscape', answer: tidyText(choices.theme) },
    { step: 'voice', icon: 'graphic-eq', answer: formatFacts(narration, language) },
  ];

  return (
    <SettingsGroup>
      {lines.map(({ step, icon, answer }) => (
        <Touchable key={step} onPress={() => reviseStep(step)} style={styles.line}>
          <Icon name={icon} size={22} color="primary" />
          <View style={styles.words}>
            <Text variant="small" color="muted">
              {t(`review.${step}`)}
            </Text>
            {answer ? <Text weight="bold">{answer}</Text> : <Text color="muted">{t('review.none')}</Text>}
          </View>
          <Icon name="chevron-right" color="muted" />
        </Touchable>
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 14,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
