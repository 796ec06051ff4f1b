import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/common/ConfirmationSheet';
import { Notice } from '@/components/common/Notice';
import { useSignOut } from '@/hooks/account/useAccountActions';
import { useProfileRefresh } from '@/hooks/account/useProfileRefresh';
import type { User } from '@/lib/api/types';

import { AccountLayout } from './AccountLayout';
import { AccountSection } from './AccountSection';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { MenuRow } from './MenuRow';
import { PhotoApprovalSection } from './PhotoApprovalSection';
import { PrivacySection } from './PrivacySection';
import { ProfileSummary } from './ProfileSummary';
import { RemovePhotoSheet } from './RemovePhotoSheet';

type SheetName = 'removePhoto' | 'changePassword' | 'signOut' | 'deleteAccount';

type SignedInAccountProps = {
  user: User;
  onEditProfile: () => void;
  onPasswordCodeSent: () => void;
};

export function SignedInAccount({
  user,
  onEditProfile,
  onPasswordCodeSent,
}: SignedInAccountProps): ReactElement {
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const signOut = useSignOut();
  useProfileRefresh();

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
        <PhotoApprovalSection />
        <AccountSection title="Account">
          <MenuRow
            icon="key-outline"
            label="Set a new password"
            onPress={() => setSheet('changePassword')}
          />
          <MenuRow icon="log-out-outline" label="Sign out" onPress={() => setSheet('signOut')} />
          <MenuRow
            icon="trash-outline"
            label="Delete account"
            isDestructive
            onPress={() => setSheet('deleteAccount')}
          />
        </AccountSection>
        <PrivacySection />
        <Notice
          icon="lock-closed-outline"
          message="Sentby keeps only your name, email and photo. People who check your card never see your email."
        />
      </AccountLayout>

      <RemovePhotoSheet isVisible={sheet === 'removePhoto'} onClose={closeSheet} />
      <ChangePasswordSheet
        email={user.email}
        isVisible={sheet === 'changePassword'}
        onCodeSent={onPasswordCodeSent}
        onClose={closeSheet}
      />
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
