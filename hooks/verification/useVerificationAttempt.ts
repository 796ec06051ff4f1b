import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

type VerificationAttempt = { attemptNumber: number; startNextAttempt: () => void };

/** Numbers the checks on one result screen. Leaving the app ends the current one. */
export function useVerificationAttempt(): VerificationAttempt {
  const [attemptNumber, startNextAttempt] = useReducer((count: number) => count + 1, 1);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') startNextAttempt();
    });
    return () => subscription.remove();
  }, []);

  return { attemptNumber, startNextAttempt };
}
