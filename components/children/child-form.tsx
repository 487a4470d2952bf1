import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { ScreenHeader } from '@/components/ui/header';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { space } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSaveChild } from '@/hooks/use-children';
import { useErrorText } from '@/hooks/use-error-text';
import { useOnline } from '@/hooks/use-online';
import { ApiError } from '@/lib/api/api-error';
import { type Child, type NewChild, newChildSchema } from '@shared/contracts/children';
import { limits } from '@shared/limits';

import { DeleteChild } from './delete-child';
import { GenderTiles } from './gender-tiles';
import { HearName } from './hear-name';
import { LeaveGuard } from './leave-guard';

type TypedChild = z.input<typeof newChildSchema>;

const BLANK: Partial<TypedChild> = { name: '', age: '', description: '', spokenName: '' };

const refusedField = (error: unknown) =>
  error instanceof ApiError ? newChildSchema.keyof().safeParse(error.field).data : undefined;

export function ChildForm({ child }: { child?: Child }) {
  const { t } = useTranslation(['children', 'common']);
  const { errorText } = useErrorText();
  const navigation = useAppNavigation();
  const online = useOnline();
  const saving = useSaveChild();
  const { control, formState, handleSubmit, setError, setFocus } = useForm<TypedChild, unknown, NewChild>({
    resolver: zodResolver(newChildSchema),
    defaultValues: child ? { ...child, age: String(child.age) } : BLANK,
  });
  const [name, spokenName] = useWatch({ control, name: ['name', 'spokenName'] });

  // Leaving waits for a render, so that the guard is down by then.
  const [isDone, setDone] = useState(false);
  const finish = () => setDone(true);
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  const save = handleSubmit((typed) =>
    saving.mutateAsync({ childId: child?.id, child: typed }).then(finish, (error: ApiError) => {
      const field = refusedField(error);
      if (field) setError(field, { message: error.reason ?? error.code }, { shouldFocus: true });
    }),
  );

  return (
    <Screen
      contentStyle={styles.form}
      header={
        <ScreenHeader
          title={t(child ? 'form.editTitle' : 'add')}
          trailing={child && <DeleteChild child={child} onDeleted={finish} />}
        />
      }
      footer={
        <>
          <OfflineBanner message={t('offline')} />
          {online && saving.error && !refusedField(saving.error) && (
            <Banner tone="error" message={errorText(saving.error)} />
          )}
          <Button
            label={t('common:actions.save')}
            loading={formState.isSubmitting}
            disabled={!online}
            onPress={save}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="name"
        label={t('form.name')}
        range={limits.childName}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('age')}
      />
      <FormField
        control={control}
        name="age"
        label={t('form.age')}
        placeholder={t('form.agePlaceholder', limits.childAge)}
        range={limits.childAge}
        inputMode="numeric"
      />
      <Controller
        control={control}
        name="gender"
        render={({ field, fieldState }) => (
          <GenderTiles value={field.value} onChange={field.onChange} isMissing={fieldState.invalid} />
        )}
      />
      <FormField
        control={control}
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder')}
        range={limits.childDescription}
        counted
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      <FormField
        control={control}
        name="spokenName"
        label={t('form.spokenName')}
        hint={t('form.spokenNameHint')}
        range={limits.spokenName}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <HearName spelling={spokenName?.trim() || name} />
      <LeaveGuard active={formState.isDirty && !isDone} />
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg } });
