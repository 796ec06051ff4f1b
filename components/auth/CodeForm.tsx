import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { FormError } from '@/components/form/FormError';
import { useFormMutation } from '@/hooks/form/useFormMutation';
import { createResolver, codeSchema } from '@/lib/forms/schemas';

import { CodeField } from './CodeField';
import { ResendCode } from './ResendCode';

type CodeFormProps = {
  submitLabel: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
};

export function CodeForm({ submitLabel, onSubmit, onResend }: CodeFormProps): ReactElement {
  const form = useForm({ resolver: createResolver(codeSchema), defaultValues: { code: '' } });
  const submission = useFormMutation(form, ({ code }) => onSubmit(code));
  const submitForm = form.handleSubmit(submission.mutate);

  async function resendCode(): Promise<void> {
    await onResend();
    form.resetField('code');
  }

  return (
    <>
      <CodeField control={form.control} name="code" onComplete={submitForm} />
      <FormError control={form.control} />
      <Button label={submitLabel} isLoading={submission.isPending} onPress={submitForm} />
      <ResendCode onResend={resendCode} />
    </>
  );
}
