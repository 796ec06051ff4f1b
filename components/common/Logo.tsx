import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/common/useTheme';

import { AppText } from './AppText';

/** The mark and the name, for a dark background. */
export function Logo(): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.logo}>
      <Svg width={24} height={30} viewBox="8 4 32 40" aria-hidden>
        <Rect x={8} y={4} width={32} height={40} rx={9} fill={colors.accent} />
        <Rect x={19} y={9} width={10} height={3.5} rx={1.75} fill={colors.navy} />
        <Path
          d="m16.5 28 5.5 5.5 10-11.5"
          fill="none"
          stroke={colors.white}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <AppText size="subtitle" weight="semiBold" color="onHeader" allowFontScaling={false}>
        Sentby
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
