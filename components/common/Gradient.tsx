import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { gradients, type GradientName } from '@/constants/colors';

type GradientProps = ViewProps & { name?: GradientName };

/** The background at the top of a screen. It sets a status bar style that contrasts with it. */
export function Gradient({ name = 'navy', children, ...viewProps }: GradientProps): ReactElement {
  return (
    <LinearGradient
      colors={gradients[name]}
      start={{ x: 0.4, y: 0 }}
      end={{ x: 0.6, y: 1 }}
      {...viewProps}
    >
      <StatusBar style={name === 'amber' ? 'dark' : 'light'} />
      {children}
    </LinearGradient>
  );
}
