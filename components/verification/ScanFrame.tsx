import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useTheme } from '@/hooks/common/useTheme';

export const SCAN_FRAME_SIZE = 256;

const SQUARE_PATH = 'M0 0H256V256H0Z';
const WINDOW_PATH =
  'M35 3H221A32 32 0 0 1 253 35V221A32 32 0 0 1 221 253H35A32 32 0 0 1 3 221V35A32 32 0 0 1 35 3Z';
const CORNERS_PATH = [
  'M3 58V35A32 32 0 0 1 35 3H58',
  'M198 3H221A32 32 0 0 1 253 35V58',
  'M253 198V221A32 32 0 0 1 221 253H198',
  'M58 253H35A32 32 0 0 1 3 221V198',
].join('');

export function ScanFrame(): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
        viewBox={`0 0 ${SCAN_FRAME_SIZE} ${SCAN_FRAME_SIZE}`}
      >
        <Path d={SQUARE_PATH + WINDOW_PATH} fill={colors.backdrop} fillRule="evenodd" />
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: '100%', aspectRatio: 1 },
});
