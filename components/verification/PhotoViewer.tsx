import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { OverlayModal } from '@/components/common/OverlayModal';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useImageLoad } from '@/hooks/common/useImageLoad';
import { useTheme } from '@/hooks/common/useTheme';

type EnlargedPhotoProps = { name: string; photoUrl: string };
type PhotoViewerProps = EnlargedPhotoProps & { isVisible: boolean; onClose: () => void };

/** Requests `photoUrl` a second time, because another person's photo is never cached. */
function EnlargedPhoto({ name, photoUrl }: EnlargedPhotoProps): ReactElement {
  const { colors } = useTheme();
  const { status, requestKey, onLoad, onError, retry } = useImageLoad(photoUrl);

  return (
    <>
      <Image
        key={requestKey}
        accessible
        accessibilityLabel={`Enlarged photo of ${name}`}
        source={{ uri: photoUrl }}
        contentFit="contain"
        cachePolicy="none"
        onLoad={onLoad}
        onError={onError}
        style={styles.fill}
      />
      {status === 'loading' && (
        <ActivityIndicator
          accessible
          aria-label="Loading photo"
          size="large"
          color={colors.white}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === 'failed' && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.viewerBackground }]}>
          <EmptyState icon="image-outline" title="The photo didn’t load" isOnGradient>
            <Button label="Try again" icon="refresh" variant="white" onPress={retry} />
          </EmptyState>
        </View>
      )}
    </>
  );
}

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
        // A flattened view is not its children's parent, so their escape gesture would miss it.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.fill, { backgroundColor: colors.viewerBackground }]}
      >
        <ScreenHeader title={name} onClose={onClose} isTransparent />
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.fill}>
          <EnlargedPhoto name={name} photoUrl={photoUrl} />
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
