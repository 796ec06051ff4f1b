import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { spacing } from '@/constants/spacing';
import { createQrPayload } from '@/lib/verification/publicId';

const INITIAL_SIZE = 160;
const QUIET_ZONE_MODULE_COUNT = 4;

// Every payload has the same length, which fits a version 2 symbol.
const SYMBOL_MODULE_COUNT = 25;

/** Fills the space that the rest of the card leaves. `size` includes the quiet zone. */
export function CardQrCode({ publicId }: { publicId: string }): ReactElement {
  const [size, setSize] = useState(INITIAL_SIZE);

  function fitToLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const availableSize = Math.floor(Math.min(layout.width, layout.height));
    if (availableSize > 0) setSize(availableSize);
  }

  return (
    <View onLayout={fitToLayout} style={styles.area}>
      <View accessible role="img" aria-label="QR code" style={styles.code}>
        <QRCode
          value={createQrPayload(publicId)}
          size={size}
          quietZone={(size / SYMBOL_MODULE_COUNT) * QUIET_ZONE_MODULE_COUNT}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The quiet zone is blank, so it may extend into the card's padding.
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: -spacing.md },
  code: { position: 'absolute' },
});
