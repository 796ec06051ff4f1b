import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants/colors';
import { radii, TOUCH_TARGET_SIZE } from '@/constants/spacing';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';
import { ColorSchemeOverride, useTheme } from '@/hooks/common/useTheme';

const SCALE_IN_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ scale: 0.6 }] },
    '65%': { transform: [{ scale: 1.08 }] },
    to: { transform: [{ scale: 1 }] },
  },
  animationDuration: '320ms',
};

type StatusEmblemProps = { icon?: IconName; tone?: Tone };

/** The disc in the result's header. Without `icon`, it shows a spinner. */
export function StatusEmblem({ icon, tone }: StatusEmblemProps): ReactElement {
  const { colors } = useTheme();
  const size = useIsSmallScreen() ? TOUCH_TARGET_SIZE : 68;
  const isMotionReduced = useReducedMotion();
  const haloStyle = { width: size, height: size, padding: size / 12, backgroundColor: colors.halo };

  return (
    <Animated.View
      aria-hidden
      style={[styles.halo, haloStyle, icon && !isMotionReduced && SCALE_IN_ANIMATION]}
    >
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
