import type { FormErrors, UseFormReturnType } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { SyntheticEvent } from 'react';
import { flushSync } from 'react-dom';
import { getFieldMessages } from '../lib/fieldMessages';

export interface FormSubmission {
  submit: (event?: SyntheticEvent<HTMLFormElement>) => void;
  isPending: boolean;
  isDirty: boolean;
  /** The last failure, unless it is already shown at a field. */
  error: Error | null;
}

/** Submits a form whose fields have the API's names, and shows the server's errors at them. */
export function useFormSubmission<Values extends object>(
  form: UseFormReturnType<Values>,
  sendValues: (values: Values) => Promise<unknown>,
  getFieldErrors: (error: unknown) => FormErrors = getFieldMessages,
): FormSubmission {
  function findInvalidField(errors: FormErrors): string | undefined {
    return Object.keys(form.getValues()).find((field) => field in errors);
  }

  function showFieldErrors(errors: FormErrors): void {
    // The messages are rendered first, since they move the field that is scrolled into view.
    flushSync(() => form.setErrors(errors));
    const field = findInvalidField(errors);
    const input = field ? form.getInputNode(field) : null;
    input?.focus({ preventScroll: true });
    input?.scrollIntoView({ block: 'center' });
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: sendValues,
    onError: (failure) => showFieldErrors(getFieldErrors(failure)),
  });

  return {
    submit: form.onSubmit((values) => {
      if (!isPending) mutate(values);
    }, showFieldErrors),
    isPending,
    isDirty: form.isDirty(),
    error: findInvalidField(getFieldErrors(error)) ? null : error,
  };
}
