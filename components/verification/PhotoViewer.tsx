import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { OverlayModal } from '@/components/common/OverlayModal';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useTheme } from '@/hooks/common/useTheme';

type PhotoViewerProps = { name: string; photoUrl: string; isVisible: boolean; onClose: () => void };

export function PhotoViewer({
  name,
  photoUrl,
  isVisible,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { colors } = useTheme();

  return (
    <OverlayModal label={name} isVisible={isVisible} onClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[styles.fill, { backgroundColor: colors.viewerBackground }]}
      >
        <ScreenHeader title={name} onClose={onClose} isTransparent />
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.fill}>
          <Image
            accessible
            accessibilityLabel={`Enlarged photo of ${name}`}
            source={{ uri: photoUrl }}
            contentFit="contain"
            cachePolicy="none"
            style={styles.fill}
          />
        </Pressable>
        <ScreenFooter>
          <Button label="Back to the result" variant="translucent" onPress={onClose} />
        </ScreenFooter>
      </View>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
