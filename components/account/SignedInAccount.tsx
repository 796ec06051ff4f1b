import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ConfirmationSheet } from '@/components/common/ConfirmationSheet';
import { ListCard } from '@/components/common/ListCard';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { spacing } from '@/constants/spacing';
import { useSignOut } from '@/hooks/useAccountActions';
import type { User } from '@/lib/api/types';

import { AccountHeader } from './AccountHeader';
import { AppVersion } from './AppVersion';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { MenuRow } from './MenuRow';
import { RemovePhotoSheet } from './RemovePhotoSheet';

type SignedInAccountProps = { user: User; onEditProfile: () => void };

export function SignedInAccount({ user, onEditProfile }: SignedInAccountProps): ReactElement {
  const [sheet, setSheet] = useState<'removePhoto' | 'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const signOut = useSignOut();

  return (
    <Screen>
      <AccountHeader user={user} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.section}>
          <SectionLabel>Profile</SectionLabel>
          <ListCard>
            <MenuRow icon="create-outline" label="Edit profile" onPress={onEditProfile} />
            {user.photo_url ? (
              <MenuRow
                icon="image-outline"
                label="Remove photo"
                onPress={() => setSheet('removePhoto')}
              />
            ) : (
              <MenuRow icon="camera-outline" label="Add a photo" onPress={onEditProfile} />
            )}
          </ListCard>
        </View>
        <View style={styles.section}>
          <SectionLabel>Account</SectionLabel>
          <ListCard>
            <MenuRow icon="log-out-outline" label="Sign out" onPress={() => setSheet('signOut')} />
            <MenuRow
              icon="trash-outline"
              label="Delete account"
              isDestructive
              onPress={() => setSheet('deleteAccount')}
            />
          </ListCard>
        </View>
        <Notice
          icon="lock-closed-outline"
          message="Sentby keeps only your name, email and photo. People who check your card never see your email."
        />
        <AppVersion />
      </ScrollView>

      <RemovePhotoSheet isVisible={sheet === 'removePhoto'} onClose={closeSheet} />
      <ConfirmationSheet
        isVisible={sheet === 'signOut'}
        tone="primary"
        icon="log-out-outline"
        title="Sign out?"
        message="Your cards are removed from this phone until you sign in again. Your authorizations don't change."
        confirmLabel="Sign out"
        cancelLabel="Stay signed in"
        onConfirm={signOut}
        onClose={closeSheet}
      />
      <DeleteAccountSheet isVisible={sheet === 'deleteAccount'} onClose={closeSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
