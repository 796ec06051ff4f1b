import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useDependencies } from '@/hooks/common/useDependencies';

/** Keeps the display bright and awake while `isEnabled` is true and the screen is in view. */
export function useRaisedBrightness(isEnabled: boolean): void {
  const { brightness } = useDependencies().device;
  const isScreenFocused = useIsFocused();
  // False from iOS's `inactive` state on. An app in the background can no longer set brightness.
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const shouldRaise = isEnabled && isScreenFocused && isAppActive;

  useEffect(() => {
    if (!shouldRaise) return;
    void brightness.raise();
    return () => void brightness.restore();
  }, [brightness, shouldRaise]);
}
