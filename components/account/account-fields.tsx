import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/form-field';
import { limits } from '@shared/limits';

interface Props<Values extends FieldValues> {
  form: { control: Control<Values>; submit(): void; setFocus(name: Path<Values>): void };
  name: Path<Values>;
  label: string;
  /** Where the return key leads. Without it, the key sends the form. */
  next?: Path<Values>;
}

function common<Values extends FieldValues>({ form, name, label, next }: Props<Values>) {
  return {
    control: form.control,
    name,
    label,
    autoCapitalize: 'none',
    autoCorrect: false,
    enterKeyHint: next ? 'next' : 'done',
    submitBehavior: next ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: () => (next ? form.setFocus(next) : form.submit()),
  } as const;
}

export function EmailField<Values extends FieldValues>(props: Props<Values>) {
  // iOS pairs a saved password with the field that it knows as the user name.
  return <FormField {...common(props)} inputMode="email" autoComplete="email" textContentType="username" />;
}

export function CurrentPasswordField<Values extends FieldValues>(props: Props<Values>) {
  return (
    <FormField {...common(props)} secureTextEntry autoComplete="current-password" range={limits.password} />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation('auth');
  return (
    <FormField
      {...common(props)}
      secureTextEntry
      autoComplete="new-password"
      range={limits.password}
      hint={t('fields.passwordHint', { min: limits.password.min })}
    />
  );
}

export function CodeField<Values extends FieldValues>(props: Props<Values>) {
  return <FormField {...common(props)} inputMode="numeric" autoComplete="one-time-code" />;
}
