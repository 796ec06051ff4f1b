import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { MAX_FIXED_FONT_SCALE } from '@/constants/fonts';
import { radii, spacing } from '@/constants/spacing';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';
import { useTheme } from '@/hooks/common/useTheme';

import { LogoBar } from './LogoBar';
import { SCAN_FRAME_SIZE, ScanFrame } from './ScanFrame';

type ScanOverlayProps = { notice: ReactNode; children: ReactNode };

/** Dims the camera image around the scan frame. `children` are the controls under the frame. */
export function ScanOverlay({ notice, children }: ScanOverlayProps): ReactElement {
  const { colors } = useTheme();
  const isSmallScreen = useIsSmallScreen();
  const dimmedStyle = { flexGrow: 1, backgroundColor: colors.backdrop };

  return (
    <View style={styles.overlay}>
      <View style={[dimmedStyle, styles.top]}>
        <LogoBar />
        <View style={styles.instructions}>
          <AppText
            role="heading"
            size={isSmallScreen ? 'subtitle' : 'title'}
            weight="semiBold"
            color="onHeader"
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            Check who’s there
          </AppText>
          <AppText
            size="small"
            color="onHeader"
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            Point the camera at {isSmallScreen ? 'their QR code' : 'the QR code on their card'}
          </AppText>
        </View>
      </View>
      <View style={styles.frameRow}>
        <View style={dimmedStyle} />
        <ScanFrame />
        <View style={dimmedStyle} />
        <View style={[StyleSheet.absoluteFill, styles.notice]}>{notice}</View>
      </View>
      <View style={[dimmedStyle, styles.controls]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  top: { justifyContent: 'space-between' },
  instructions: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  frameRow: { flexDirection: 'row', flexShrink: 1, height: SCAN_FRAME_SIZE },
  notice: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: radii.sheet + spacing.md,
  },
});
