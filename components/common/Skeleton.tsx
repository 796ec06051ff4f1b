import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { radii } from '@/constants/spacing';
import { useTheme } from '@/hooks/common/useTheme';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

type SkeletonProps = { width?: DimensionValue; height: number; borderRadius?: number };

export function Skeleton({
  width = '100%',
  height,
  borderRadius = radii.tile,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[
        { width, height, borderRadius, backgroundColor: colors.border },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}
