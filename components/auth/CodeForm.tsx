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
  const form = useForm({
    resolver: createResolver(codeSchema),
    defaultValues: { code: '' },
    // By default, a second code would be called incomplete while it is being typed.
    reValidateMode: 'onSubmit',
  });
  const submission = useFormMutation(form, ({ code }) => onSubmit(code));
  const submitForm = form.handleSubmit(submission.mutate);

  return (
    <>
      <CodeField
        control={form.control}
        name="code"
        onEdit={() => form.clearErrors('code')}
        onComplete={submitForm}
      />
      <FormError control={form.control} />
      <Button label={submitLabel} isLoading={submission.isPending} onPress={submitForm} />
      <ResendCode onResend={() => onResend().then(() => form.resetField('code'))} />
    </>
  );
}
