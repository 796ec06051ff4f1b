import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { palettes, type Palette } from '@/constants/colors';

type Theme = { colors: Palette; isDark: boolean };

/** Fixes the colour scheme of a subtree, whatever the system setting is. */
export const ColorSchemeOverride = createContext<keyof typeof palettes | null>(null);

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const isDark = (useContext(ColorSchemeOverride) ?? systemScheme) === 'dark';
  return { colors: isDark ? palettes.dark : palettes.light, isDark };
}
