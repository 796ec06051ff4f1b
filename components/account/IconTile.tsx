import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants/colors';
import { radii } from '@/constants/spacing';
import { useTheme } from '@/hooks/common/useTheme';

type IconTileProps = { icon: IconName; tone?: Tone };

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: radii.tile,
  },
});
