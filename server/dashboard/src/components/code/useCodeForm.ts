import { hasLength, useForm, type UseFormReturnType } from '@mantine/form';
import { hasErrorCode } from '../../api/apiError';
import { useFormSubmission, type FormSubmission } from '../../hooks/useFormSubmission';
import { extractDigits } from '../../lib/digits';
import { validateRequired } from '../../lib/fieldMessages';

export const CODE_LENGTH = 6;

interface CodeValues {
  code: string;
  /** Empty without a password field. */
  password: string;
}

interface CodeFormOptions {
  hasPasswordField?: boolean;
  onSubmit: (values: CodeValues) => Promise<unknown>;
  onResend: () => Promise<void>;
}

export interface CodeForm {
  form: UseFormReturnType<CodeValues>;
  submission: FormSubmission;
  changeCode: (text: string) => void;
  resendCode: () => Promise<void>;
}

/** A form for an emailed code. Without a password field, the last digit submits it. */
export function useCodeForm({ hasPasswordField, onSubmit, onResend }: CodeFormOptions): CodeForm {
  const form = useForm<CodeValues>({
    initialValues: { code: '', password: '' },
    validate: {
      code: hasLength(CODE_LENGTH, `Enter all ${CODE_LENGTH} digits.`),
      password: hasPasswordField ? validateRequired : undefined,
    },
  });

  // A full field accepts no input, so an invalid code must not stay in it.
  function clearCode(): void {
    form.setFieldValue('code', '');
    form.getInputNode('code')?.focus();
  }

  const submission = useFormSubmission(form, async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_code')) clearCode();
      throw error;
    }
  });

  function changeCode(text: string): void {
    const code = extractDigits(text).slice(0, CODE_LENGTH);
    if (code === form.values.code) return;
    form.setFieldValue('code', code);
    if (code.length === CODE_LENGTH && !hasPasswordField) submission.submit();
  }

  return { form, submission, changeCode, resendCode: () => onResend().then(clearCode) };
}
