import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/choice-row';
import { List } from '@/components/ui/list';
import { useDraft } from '@/hooks/use-draft';
import { useLanguage } from '@/lib/i18n/i18n';
import { choose } from '@/lib/stores/draft';
import { chosenFirst } from '@/lib/stories/choices';
import { challenges } from '@shared/catalogue';

import { StepScreen } from './step-screen';
import { StepTitle } from './step-title';

export function ChallengeStep() {
  const { t } = useTranslation('create');
  const language = useLanguage();
  const chosenId = useDraft().choices.challengeId;
  const [leadingId] = useState(chosenId);

  const options = [
    { id: 'none', challengeId: null, label: t('challenge.none') },
    ...chosenFirst(challenges, [leadingId]).map(({ id, labels }) => ({
      id,
      challengeId: id,
      label: labels[language],
    })),
  ];

  return (
    <StepScreen list>
      <List
        data={options}
        initialNumToRender={12}
        ListHeaderComponent={<StepTitle title={t('challenge.title')} hint={t('challenge.hint')} />}
        renderItem={({ item: { label, challengeId } }) => (
          <ChoiceRow
            label={label}
            selected={challengeId === chosenId}
            onPress={() => choose({ challengeId })}
          />
        )}
      />
    </StepScreen>
  );
}
