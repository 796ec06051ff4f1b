import { useForm, type UseFormReturnType } from '@mantine/form';
import { useState } from 'react';
import { validateRequired } from '../../lib/fieldMessages';
import type { Credentials } from './authService';
import { useAuthLinks } from './useAuthLinks';

export interface CodeFlow {
  form: UseFormReturnType<Credentials>;
  isCodeSent: boolean;
  sendCode: () => Promise<void>;
  changeEmail: () => void;
}

/** The state that an EmailStep and the CodeStep after it share. */
export function useCodeFlow(requestCode: (credentials: Credentials) => Promise<void>): CodeFlow {
  const { initialEmail } = useAuthLinks();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const form = useForm<Credentials>({
    initialValues: { email: initialEmail, password: '' },
    validate: { email: validateRequired },
  });

  async function sendCode(): Promise<void> {
    await requestCode(form.getValues());
    setIsCodeSent(true);
  }

  return { form, isCodeSent, sendCode, changeEmail: () => setIsCodeSent(false) };
}
