import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { getInitialState, saveCodeRoute } from '@/app/navigation/resumableRoutes';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useTheme } from '@/hooks/common/useTheme';

export function NavigationProvider({ children }: PropsWithChildren): ReactElement {
  const { resumeStore } = useDependencies();
  const [initialState] = useState(() => getInitialState(resumeStore));
  const { colors, isDark } = useTheme();
  const { primary, background, surface, text, border, danger } = colors;
  const theme: Theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, card: surface, text, border, notification: danger },
  };

  // The root view shows behind screen transitions and the keyboard's rounded corners.
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      onStateChange={(state) => saveCodeRoute(resumeStore, state)}
    >
      {children}
    </NavigationContainer>
  );
}
