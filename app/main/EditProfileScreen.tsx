import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/types';
import { ProfileForm } from '@/components/account/ProfileForm';
import { ConfirmationSheet } from '@/components/common/ConfirmationSheet';
import { FormScreen } from '@/components/form/FormScreen';
import { useProfileForm } from '@/hooks/account/useProfileForm';
import { showToast } from '@/lib/common/toast';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>): ReactElement {
  const profileForm = useProfileForm();
  const { hasChanges, isSaved } = profileForm;
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (!isSaved) return;
    showToast('Profile saved');
    navigation.popTo('Tabs', { screen: 'Authorizations' });
  }, [isSaved, navigation]);

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <>
      <FormScreen
        title="Edit profile"
        subtitle="People see your photo when they check an active card."
        onBack={navigation.goBack}
      >
        <ProfileForm form={profileForm} submitLabel="Save" />
      </FormScreen>
      <ConfirmationSheet
        isVisible={blockedAction !== null}
        icon="arrow-undo-outline"
        title="Discard your changes?"
        message="Your profile stays as it was."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        onConfirm={discardChanges}
        onClose={() => setBlockedAction(null)}
      />
    </>
  );
}
