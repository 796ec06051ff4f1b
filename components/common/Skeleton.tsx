import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

const PULSE_DURATION_MS = 800;

type SkeletonProps = { width?: DimensionValue; height: number; borderRadius?: number };

export function Skeleton({
  width = '100%',
  height,
  borderRadius = radii.tile,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}
