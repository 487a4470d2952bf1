import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { ApiError } from '@/lib/api/api-error';

import { useErrorText } from './use-error-text';

const FIELD_AT_FAULT: Partial<Record<ApiError['code'], string>> = {
  email_taken: 'email',
  wrong_password: 'currentPassword',
  invalid_code: 'code',
};

/** A form that is checked by the server's own contract, and shows a refusal beside the field at fault. */
export function useServerForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  send: (values: Values) => Promise<unknown>,
) {
  const { errorText } = useErrorText();
  const { control, handleSubmit, setError, setFocus, getValues } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });

  function faultOf(error: Error | null) {
    if (!(error instanceof ApiError)) return undefined;
    const field = FIELD_AT_FAULT[error.code];
    return field && field in defaultValues
      ? { field: field as Path<Values>, message: error.code }
      : undefined;
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: send,
    // What was sent may hold a password.
    gcTime: 0,
    onError(refusal) {
      const fault = faultOf(refusal);
      if (fault) setError(fault.field, { message: fault.message }, { shouldFocus: true });
    },
  });

  return {
    control,
    setFocus,
    getValues,
    isSending: isPending,
    /** What went wrong, when no single field is at fault. */
    failure: error && !faultOf(error) ? errorText(error) : undefined,
    submit() {
      if (!isPending) void handleSubmit((values) => mutate(values))();
    },
  };
}
