import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

const ADJACENT_OPACITY = 0.4;

type CardSlideProps = { relativeProgress: SharedValue<number>; children: ReactNode };

/** Fades as `relativeProgress`, its distance in slides from the centre, grows. */
export function CardSlide({ relativeProgress, children }: CardSlideProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(Math.abs(relativeProgress.get()), [0, 1], [1, ADJACENT_OPACITY], 'clamp'),
  }));

  return (
    <Animated.View needsOffscreenAlphaCompositing style={[styles.slide, fadeStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slide: { flex: 1, justifyContent: 'center' },
});
