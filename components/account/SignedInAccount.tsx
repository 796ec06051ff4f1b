import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/common/ConfirmationSheet';
import { Notice } from '@/components/common/Notice';
import { useSignOut } from '@/hooks/account/useAccountActions';
import type { User } from '@/lib/api/types';

import { AccountLayout } from './AccountLayout';
import { AccountSection } from './AccountSection';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { MenuRow } from './MenuRow';
import { ProfileSummary } from './ProfileSummary';
import { RemovePhotoSheet } from './RemovePhotoSheet';

type SignedInAccountProps = { user: User; onEditProfile: () => void };

export function SignedInAccount({ user, onEditProfile }: SignedInAccountProps): ReactElement {
  const [sheet, setSheet] = useState<'removePhoto' | 'signOut' | 'deleteAccount' | null>(null);
  const signOut = useSignOut();

  function closeSheet(): void {
    setSheet(null);
  }

  return (
    <>
      <AccountLayout header={<ProfileSummary user={user} />}>
        <AccountSection title="Profile">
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
        </AccountSection>
        <AccountSection title="Account">
          <MenuRow icon="log-out-outline" label="Sign out" onPress={() => setSheet('signOut')} />
          <MenuRow
            icon="trash-outline"
            label="Delete account"
            isDestructive
            onPress={() => setSheet('deleteAccount')}
          />
        </AccountSection>
        <Notice
          icon="lock-closed-outline"
          message="Sentby keeps only your name, email and photo. People who check your card never see your email."
        />
      </AccountLayout>

      <RemovePhotoSheet isVisible={sheet === 'removePhoto'} onClose={closeSheet} />
      <ConfirmationSheet
        isVisible={sheet === 'signOut'}
        tone="primary"
        icon="log-out-outline"
        title="Sign out?"
        message="Your cards are removed from this phone until you sign in again. Your authorizations don’t change."
        confirmLabel="Sign out"
        cancelLabel="Stay signed in"
        onConfirm={signOut}
        onClose={closeSheet}
      />
      <DeleteAccountSheet isVisible={sheet === 'deleteAccount'} onClose={closeSheet} />
    </>
  );
}
