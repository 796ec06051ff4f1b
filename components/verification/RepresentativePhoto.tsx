import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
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
  const { status, requestKey, onLoad, onError } = photoLoad;
  const initials = <Avatar name={name} photoUrl={null} size={size} />;

  if (!photoUrl) return initials;
  return (
    <View style={[styles.frame, { backgroundColor: colors.primaryTint }]}>
      <View aria-hidden={status === 'failed'}>
        <Image
          key={requestKey}
          accessible
          accessibilityLabel={`Photo of ${name}`}
          source={{ uri: photoUrl }}
          cachePolicy="none"
          onLoad={onLoad}
          onError={onError}
          style={{ width: size, height: size }}
        />
      </View>
      {status === 'loading' && (
        <ActivityIndicator
          accessible
          aria-label="Loading photo"
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === 'failed' && <View style={StyleSheet.absoluteFill}>{initials}</View>}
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
      <PhotoViewer
        name={name}
        photoUrl={photoUrl}
        isVisible={isEnlarged}
        onClose={() => setIsEnlarged(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.card },
  enlargeIcon: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: 5,
    borderRadius: radii.pill,
  },
});
