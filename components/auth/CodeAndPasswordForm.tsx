import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { FormError } from '@/components/form/FormError';
import { useFormMutation } from '@/hooks/form/useFormMutation';
import { codeAndPasswordSchema, createResolver } from '@/lib/forms/schemas';

import { CodeField } from './CodeField';
import { PasswordField } from './PasswordField';
import { ResendCode } from './ResendCode';

export type CodeAndPassword = { code: string; password: string };

type CodeAndPasswordFormProps = {
  passwordLabel: string;
  passwordHint?: string;
  submitLabel: string;
  onSubmit: (values: CodeAndPassword) => Promise<void>;
  onResend: () => Promise<void>;
};

export function CodeAndPasswordForm({
  passwordLabel,
  passwordHint,
  submitLabel,
  onSubmit,
  onResend,
}: CodeAndPasswordFormProps): ReactElement {
  const form = useForm({
    resolver: createResolver(codeAndPasswordSchema),
    defaultValues: { code: '', password: '' },
    // By default, a second code would be called incomplete while it is being typed.
    reValidateMode: 'onSubmit',
  });
  const submission = useFormMutation(form, onSubmit);
  const submitForm = form.handleSubmit(submission.mutate);

  return (
    <>
      <CodeField
        control={form.control}
        name="code"
        onEdit={() => form.clearErrors('code')}
        onComplete={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={passwordLabel}
        hint={passwordHint}
        isNewPassword
        onChange={() => form.clearErrors('password')}
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button label={submitLabel} isLoading={submission.isPending} onPress={submitForm} />
      <ResendCode onResend={() => onResend().then(() => form.resetField('code'))} />
    </>
  );
}
