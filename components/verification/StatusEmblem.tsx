import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants/colors';
import { radii, TOUCH_TARGET_SIZE } from '@/constants/spacing';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { ColorSchemeOverride, useTheme } from '@/hooks/useTheme';

const SCALE_TIMING = { duration: 280, easing: Easing.out(Easing.back(2)) };

type StatusEmblemProps = { icon?: IconName; tone?: Tone };

/** The disc in the result's header. Without `icon`, it shows a spinner. */
export function StatusEmblem({ icon, tone }: StatusEmblemProps): ReactElement {
  const { colors } = useTheme();
  const size = useIsSmallScreen() ? TOUCH_TARGET_SIZE : 68;
  const scale = useSharedValue(icon ? 0.6 : 1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const haloStyle = { width: size, height: size, padding: size / 12, backgroundColor: colors.halo };

  useEffect(() => {
    scale.set(withTiming(1, SCALE_TIMING));
  }, [scale]);

  return (
    <Animated.View aria-hidden style={[styles.halo, haloStyle, scaleStyle]}>
      <View style={[styles.disc, { backgroundColor: colors.white }]}>
        {icon ? (
          <ColorSchemeOverride value="light">
            <Icon name={icon} size={size / 2} color={tone} />
          </ColorSchemeOverride>
        ) : (
          <ActivityIndicator color={colors.navy} />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  halo: { borderRadius: radii.pill },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
