import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { spacing } from '@/constants/spacing';
import { useSavedPhotoUri } from '@/hooks/account/useSavedPhotoUri';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';
import type { User } from '@/lib/api/types';

export function ProfileSummary({ user }: { user: User }): ReactElement {
  const photoUri = useSavedPhotoUri(user.photo_url);
  const isSmallScreen = useIsSmallScreen();
  const name = user.display_name ?? user.email;

  return (
    <View style={styles.row}>
      <Avatar name={name} photoUrl={photoUri} size={isSmallScreen ? 56 : 72} shape="circle" />
      <View style={styles.text}>
        <AppText size={isSmallScreen ? 'body' : 'subtitle'} weight="semiBold" color="onHeader">
          {name}
        </AppText>
        <AppText size="small" color="onHeaderSecondary">
          {user.email}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
