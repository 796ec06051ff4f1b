import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { gradients } from '@/constants/colors';

import { Gradient } from './Gradient';

/** A navy screen for a header that scrolls with the content, which sets its own background. */
export function BackdropScreen({ style, children }: ViewProps): ReactElement {
  return (
    <View style={[styles.screen, style]}>
      <Gradient style={styles.gradient} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: gradients.navy[1] },
  gradient: { position: 'absolute', top: 0, right: 0, left: 0, height: 320 },
});
