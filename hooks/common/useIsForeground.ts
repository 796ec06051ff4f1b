import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** iOS's `inactive` state (a system prompt, Control Center) counts as the foreground. */
export function useIsForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  return appState !== 'background';
}
