import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { IconCircle } from '@/components/common/IconCircle';
import { Notice } from '@/components/common/Notice';
import { radii, spacing } from '@/constants/spacing';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import type { PhotoPicker } from '@/hooks/account/usePhotoPicker';
import { useSavedPhotoUri } from '@/hooks/account/useSavedPhotoUri';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';
import { ColorSchemeOverride, useTheme } from '@/hooks/common/useTheme';

const SOURCES = [
  { source: 'camera', label: 'Take photo', icon: 'camera-outline' },
  { source: 'library', label: 'Choose photo', icon: 'images-outline' },
] as const;

type PhotoFieldProps = {
  name: string;
  picker: PhotoPicker;
  hasUnsavedPhoto: boolean;
  isDisabled: boolean;
};

export function PhotoField({
  name,
  picker,
  hasUnsavedPhoto,
  isDisabled,
}: PhotoFieldProps): ReactElement {
  const { device } = useDependencies();
  const { colors } = useTheme();
  const isSmallScreen = useIsSmallScreen();
  const currentPhotoUri = useSavedPhotoUri(useCurrentUser()?.photo_url ?? null);
  const photoUri = picker.photo?.uri ?? currentPhotoUri;
  const size = isSmallScreen ? 88 : 120;

  return (
    <View style={styles.field}>
      <View style={styles.photo}>
        {photoUri || name ? (
          // The transparent parts of a picked photo are saved as white.
          <ColorSchemeOverride value={picker.photo && 'light'}>
            <Avatar name={name || 'you'} photoUrl={photoUri} size={size} shape="circle" />
          </ColorSchemeOverride>
        ) : (
          <IconCircle icon="person" size={size} />
        )}
        {hasUnsavedPhoto && !isDisabled && (
          <View style={[styles.discard, { borderColor: colors.surface }]}>
            <IconButton
              icon="close"
              label="Discard new photo"
              color="primary"
              background="primaryTint"
              onPress={picker.discardPhoto}
            />
          </View>
        )}
      </View>
      <AppText size="small" color="textSecondary" align="center">
        Optional. Show your face clearly.
      </AppText>
      <View style={styles.sources}>
        {SOURCES.map(({ source, label, icon }) => (
          <Button
            key={source}
            label={label}
            icon={isSmallScreen ? undefined : icon}
            variant="secondary"
            isCompact
            isLoading={picker.pendingSource === source}
            isDisabled={isDisabled}
            onPress={() => picker.pickPhoto(source)}
            style={styles.source}
          />
        ))}
      </View>
      {picker.isPermissionDenied && (
        <Notice
          icon="videocam-off-outline"
          message="The camera is turned off. Allow camera access, or choose a photo instead."
          isAlert
        >
          <Button
            label="Open settings"
            variant="secondary"
            isCompact
            onPress={device.openSettings}
            style={styles.settings}
          />
        </Notice>
      )}
      {picker.hasFailed && (
        <Notice tone="danger" message="That photo couldn’t be opened. Try another one." isAlert />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md, marginBottom: spacing.sm },
  photo: { alignSelf: 'center', paddingHorizontal: spacing.xl },
  discard: { position: 'absolute', right: 0, bottom: 0, borderWidth: 3, borderRadius: radii.pill },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  source: { flexGrow: 1 },
  settings: { alignSelf: 'flex-start' },
});
