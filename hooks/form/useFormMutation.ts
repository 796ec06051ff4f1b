import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { useClearOnReconnect } from '@/hooks/common/useClearOnReconnect';
import { getErrorMessage } from '@/lib/api/errorMessages';
import { findFieldError } from '@/lib/forms/fieldMessages';

type FormMutation<Input> = {
  mutate: (input: Input) => void;
  isPending: boolean;
  isSuccess: boolean;
};

/** Runs one request at a time, and shows its failure under the field that caused it or on `form`. */
export function useFormMutation<Values extends FieldValues, Input = Values>(
  form: UseFormReturn<Values>,
  mutationFn: (input: Input) => Promise<void>,
  describeError: (error: unknown) => string = getErrorMessage,
): FormMutation<Input> {
  // `isPending` changes one render too late to stop a double tap.
  const isRunningRef = useRef(false);

  function showError(error: unknown): void {
    const fieldError = findFieldError(error);
    if (fieldError && fieldError.field in form.getValues()) {
      form.setError(
        fieldError.field as FieldPath<Values>,
        { message: fieldError.message },
        { shouldFocus: true },
      );
    } else {
      form.setError('root', { message: describeError(error) });
    }
  }

  const mutation = useMutation({
    mutationFn,
    onError: showError,
    onSettled: () => {
      isRunningRef.current = false;
    },
  });
  useClearOnReconnect(mutation.error, () => form.clearErrors('root'));

  function mutate(input: Input): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    form.clearErrors();
    mutation.mutate(input);
  }

  return { mutate, isPending: mutation.isPending, isSuccess: mutation.isSuccess };
}
