import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import { PRESSED_OPACITY, radii, spacing } from '@/constants/spacing';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { useTheme } from '@/hooks/useTheme';

import { PhotoViewer } from './PhotoViewer';

type RepresentativePhotoProps = { name: string; photoUrl: string | null; onError: () => void };

export function usePhotoSize(): number {
  return useIsSmallScreen() ? 88 : 116;
}

export function RepresentativePhoto({
  name,
  photoUrl,
  onError,
}: RepresentativePhotoProps): ReactElement {
  const { colors } = useTheme();
  const size = usePhotoSize();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const avatar = <Avatar name={name} photoUrl={photoUrl} size={size} onError={onError} />;

  if (!photoUrl) return avatar;
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Enlarge photo of ${name}`}
        onPress={() => setIsEnlarged(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {avatar}
        <View style={[styles.enlargeIcon, { backgroundColor: colors.backdrop }]}>
          <Icon name="expand" size={14} color="white" />
        </View>
      </Pressable>
      <PhotoViewer
        name={name}
        photoUrl={photoUrl}
        isVisible={isEnlarged}
        onClose={() => setIsEnlarged(false)}
      />
    </>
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
  pressed: { opacity: PRESSED_OPACITY },
});
