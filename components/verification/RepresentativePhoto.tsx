import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import { radii, spacing } from '@/constants/spacing';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';
import { useTheme } from '@/hooks/common/useTheme';

import { PhotoViewer } from './PhotoViewer';

type RepresentativePhotoProps = { name: string; photoUrl: string | null; onError: () => void };

export function useResultPhotoSize(): number {
  return useIsSmallScreen() ? 88 : 116;
}

export function RepresentativePhoto({
  name,
  photoUrl,
  onError,
}: RepresentativePhotoProps): ReactElement {
  const { colors } = useTheme();
  const size = useResultPhotoSize();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const avatar = <Avatar name={name} photoUrl={photoUrl} size={size} onError={onError} />;

  if (!photoUrl) return avatar;
  return (
    <>
      <AppPressable aria-label={`Enlarge photo of ${name}`} onPress={() => setIsEnlarged(true)}>
        {avatar}
        <View style={[styles.enlargeIcon, { backgroundColor: colors.backdrop }]}>
          <Icon name="expand" size={14} color="white" />
        </View>
      </AppPressable>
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
});
