import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useDraft } from '@/hooks/use-draft';
import { languageNames } from '@/lib/i18n/languages';
import { choose } from '@/lib/stores/draft';
import { languages } from '@shared/enums';

import { StepScreen } from './step-screen';
import { StepTitle } from './step-title';
import { VoiceChoices } from './voice-choices';

export function VoiceStep() {
  const { t } = useTranslation('create');
  const { choices } = useDraft();
  return (
    <StepScreen>
      <StepTitle title={t('voice.title')} />
      <Text variant="small" color="muted">
        {t('voice.language')}
      </Text>
      <ChipGroup label={t('voice.language')}>
        {languages.map((language) => (
          <Chip
            key={language}
            label={languageNames[language]}
            language={language}
            selected={language === choices.language}
            onPress={() => choose({ language })}
          />
        ))}
      </ChipGroup>
      <Text variant="small" color="muted">
        {t('voice.narrator')}
      </Text>
      {/* A new key ends a preview that is still speaking the last language. */}
      <VoiceChoices
        key={choices.language}
        language={choices.language}
        selected={choices.voice}
        onChoose={(voice) => choose({ voice })}
      />
    </StepScreen>
  );
}
