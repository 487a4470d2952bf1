import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { FormField } from '@/components/ui/form-field';
import { Text } from '@/components/ui/text';
import { useDraft } from '@/hooks/use-draft';
import { useThemeWarning } from '@/hooks/use-theme-warning';
import { choose } from '@/lib/stores/draft';
import { newStorySchema } from '@shared/contracts/stories';
import { limits } from '@shared/limits';

import { StepScreen } from './step-screen';
import { StepTitle } from './step-title';

const IDEAS = ['garden', 'eid', 'sea', 'grandparents', 'stars'] as const;
const resolver = zodResolver(newStorySchema.pick({ theme: true }));

export function ThemeStep() {
  const { t } = useTranslation('create');
  const { choices, childNames } = useDraft();
  const warning = useThemeWarning(choices, childNames);
  const { control, setValue } = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: { theme: choices.theme },
  });

  function takeIdea(theme: string) {
    setValue('theme', theme);
    choose({ theme });
  }

  return (
    <StepScreen>
      <StepTitle title={t('theme.title')} hint={t('theme.hint')} />
      <FormField
        control={control}
        name="theme"
        label={t('theme.label')}
        placeholder={t('theme.placeholder')}
        range={limits.theme}
        error={warning}
        counted
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onChangeText={(theme) => choose({ theme })}
      />
      {choices.theme === '' && (
        <>
          <Text variant="small" color="muted">
            {t('theme.ideasTitle')}
          </Text>
          <ChipGroup role="group" label={t('theme.ideasTitle')}>
            {IDEAS.map((idea) => t(`theme.ideas.${idea}`)).map((idea) => (
              <Chip key={idea} role="button" label={idea} onPress={() => takeIdea(idea)} />
            ))}
          </ChipGroup>
        </>
      )}
    </StepScreen>
  );
}
