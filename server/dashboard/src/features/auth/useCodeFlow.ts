import { useForm, type UseFormReturnType } from '@mantine/form';
import { useLocation, useNavigate } from 'react-router';
import { validateRequired } from '../../lib/fieldMessages';
import type { Credentials } from './authService';
import { useAuthLinks, type AuthHistoryState } from './useAuthLinks';

export interface CodeFlow {
  form: UseFormReturnType<Credentials>;
  isCodeSent: boolean;
  /** True when a reload has discarded the password of the email step. */
  isPasswordMissing: boolean;
  sendCode: (credentials: Credentials) => Promise<void>;
  resendCode: () => Promise<void>;
  changeEmail: () => Promise<void>;
}

/** The state that an EmailStep and the CodeStep after it share. */
export function useCodeFlow(requestCode: (credentials: Credentials) => Promise<void>): CodeFlow {
  const { email, isCodeSent = false, hasPassword = false } = useAuthLinks().historyState;
  const { search } = useLocation();
  const navigate = useNavigate();
  const form = useForm<Credentials>({
    initialValues: { email, password: '' },
    validate: { email: validateRequired },
  });

  async function setHistoryState(state: AuthHistoryState): Promise<void> {
    await navigate({ search }, { state, replace: true });
  }

  async function sendCode(credentials: Credentials): Promise<void> {
    await requestCode(credentials);
    await setHistoryState({
      email: credentials.email,
      isCodeSent: true,
      hasPassword: credentials.password !== '',
    });
  }

  return {
    form,
    isCodeSent,
    isPasswordMissing: hasPassword && !form.values.password,
    sendCode,
    resendCode: () => requestCode(form.getValues()),
    changeEmail: () => setHistoryState({ email }),
  };
}
