import { type RefObject } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { useErrorText } from '@/hooks/use-error-text';

import { Field, type FieldProps } from './field';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<FieldProps, 'value' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The field's entry in `limits`, which its error names. */
  range?: { min: number; max: number };
  counted?: boolean;
  ref?: RefObject<TextInput | null>;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  range,
  counted,
  error,
  onChangeText,
  ref: inputRef,
  ...props
}: FormFieldProps<Values, Output>) {
  const { problemText } = useErrorText();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field
          maxCharacters={counted ? range?.max : undefined}
          {...props}
          ref={(input) => {
            field.ref(input);
            if (inputRef) inputRef.current = input;
          }}
          value={String(field.value ?? '')}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          onBlur={field.onBlur}
          error={error ?? problemText(fieldState.error?.message, range)}
        />
      )}
    />
  );
}
