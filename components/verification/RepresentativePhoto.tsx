import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { Icon } from '@/components/common/Icon';
import { InitialsImage } from '@/components/common/InitialsImage';
import { radii, spacing } from '@/constants/spacing';
import type { ImageLoad } from '@/hooks/common/useImageLoad';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';
import { useTheme } from '@/hooks/common/useTheme';

import { PhotoViewer } from './PhotoViewer';

type RepresentativePhotoProps = { name: string; photoUrl: string | null; photoLoad: ImageLoad };

export function useResultPhotoSize(): number {
  return useIsSmallScreen() ? 88 : 116;
}

export function RepresentativePhoto({
  name,
  photoUrl,
  photoLoad,
}: RepresentativePhotoProps): ReactElement {
  const { colors } = useTheme();
  const size = useResultPhotoSize();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { status } = photoLoad;

  return (
    <View>
      <InitialsImage
        name={name}
        url={photoUrl}
        load={photoLoad}
        label={`Photo of ${name}`}
        size={size}
        borderRadius={radii.card}
        cachePolicy="none"
      />
      {status === 'loading' && (
        <ActivityIndicator
          accessible
          aria-label="Loading photo"
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === 'loaded' && (
        <AppPressable
          aria-label={`Enlarge photo of ${name}`}
          onPress={() => setIsEnlarged(true)}
          style={StyleSheet.absoluteFill}
        >
          <View style={[styles.enlargeIcon, { backgroundColor: colors.backdrop }]}>
            <Icon name="expand" size={14} color="white" />
          </View>
        </AppPressable>
      )}
      {photoUrl !== null && (
        <PhotoViewer
          name={name}
          photoUrl={photoUrl}
          isVisible={isEnlarged}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  enlargeIcon: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: 5,
    borderRadius: radii.pill,
  },
});
