import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { gradients, type GradientName } from '@/constants/colors';

type GradientProps = ViewProps & { name?: GradientName };

export function Gradient({ name = 'navy', ...viewProps }: GradientProps): ReactElement {
  return (
    <LinearGradient
      colors={gradients[name]}
      start={{ x: 0.4, y: 0 }}
      end={{ x: 0.6, y: 1 }}
      {...viewProps}
    />
  );
}
