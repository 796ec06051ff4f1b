import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { spacing } from '@/constants/spacing';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { useOwnPhotoUri } from '@/hooks/useOwnPhotoUri';
import { ColorSchemeOverride } from '@/hooks/useTheme';
import type { User } from '@/lib/api/types';

export function AccountHeader({ user }: { user: User }): ReactElement {
  const photoUri = useOwnPhotoUri();
  const isSmallScreen = useIsSmallScreen();
  const name = user.display_name ?? user.email;

  return (
    <ScreenHeader title="Account">
      <View style={styles.row}>
        {/* The dark tint behind initials would disappear against the header. */}
        <ColorSchemeOverride value="light">
          <Avatar name={name} photoUrl={photoUri} size={isSmallScreen ? 56 : 72} shape="circle" />
        </ColorSchemeOverride>
        <View style={styles.text}>
          <AppText
            size={isSmallScreen ? 'body' : 'subtitle'}
            weight="semiBold"
            color="onHeader"
            numberOfLines={2}
          >
            {name}
          </AppText>
          <AppText size="small" color="onHeaderSecondary" numberOfLines={3}>
            {user.email}
          </AppText>
        </View>
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingBottom: spacing.sm },
  text: { flex: 1 },
});
