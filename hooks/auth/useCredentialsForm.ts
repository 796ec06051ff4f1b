import { useForm, type Control } from 'react-hook-form';
import type { Struct } from 'superstruct';

import { useFormMutation } from '@/hooks/form/useFormMutation';
import { createResolver, normalizeEmail } from '@/lib/forms/schemas';
import type { Credentials } from '@/services/authApi';

type CredentialsFormOptions = {
  schema: Struct<Credentials>;
  initialEmail?: string;
  onSubmitPassword: (credentials: Credentials) => Promise<void>;
  onRequestCode: (email: string) => Promise<void>;
  describePasswordError?: (error: unknown) => string;
};

export type CredentialsFormState = {
  control: Control<Credentials>;
  isSubmittingPassword: boolean;
  isRequestingCode: boolean;
  submitPassword: () => void;
  requestCode: () => void;
  focusPassword: () => void;
  clearEmailError: () => void;
  getEmail: () => string;
};

/** An email and password form that can also be submitted with the email alone, for a code. */
export function useCredentialsForm(options: CredentialsFormOptions): CredentialsFormState {
  const form = useForm<Credentials>({
    resolver: createResolver(options.schema),
    defaultValues: { email: options.initialEmail ?? '', password: '' },
  });
  const submission = useFormMutation(form, options.onSubmitPassword, options.describePasswordError);
  const codeRequest = useFormMutation(form, options.onRequestCode);

  function getEmail(): string {
    return normalizeEmail(form.getValues('email'));
  }

  async function requestCode(): Promise<void> {
    form.clearErrors();
    if (await form.trigger('email', { shouldFocus: true })) codeRequest.mutate(getEmail());
  }

  return {
    control: form.control,
    isSubmittingPassword: submission.isPending,
    isRequestingCode: codeRequest.isPending,
    submitPassword: form.handleSubmit(submission.mutate),
    requestCode,
    focusPassword: () => form.setFocus('password'),
    // The form revalidates on change only after `handleSubmit`, which a code request skips.
    clearEmailError: () => form.clearErrors('email'),
    getEmail,
  };
}
