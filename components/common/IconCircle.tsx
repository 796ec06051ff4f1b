import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { radii } from '@/constants/spacing';
import { useTheme } from '@/hooks/common/useTheme';

import { Icon, type IconName } from './Icon';

type IconCircleProps = { icon: IconName; tone?: Tone; size?: number };

export function IconCircle({ icon, tone = 'primary', size = 56 }: IconCircleProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
