import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/types';
import { ProfileForm } from '@/components/account/ProfileForm';
import { ConfirmationSheet } from '@/components/common/ConfirmationSheet';
import { FormScreen } from '@/components/form/FormScreen';
import { useProfileForm, type ProfileFormState } from '@/hooks/account/useProfileForm';
import { showErrorToast, showToast } from '@/lib/common/toast';

function describeDiscard({ hasUploadedPhoto, hasUnknownOutcome }: ProfileFormState): string {
  const sentences = [
    hasUploadedPhoto && 'Your new photo is already saved, and stays.',
    hasUnknownOutcome &&
      'Your last save may have worked, so check your profile when you’re connected.',
  ];
  return sentences.filter(Boolean).join(' ') || 'Your profile stays as it was.';
}

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>): ReactElement {
  const profileForm = useProfileForm();
  const { hasChanges, isSaving, isSaved } = profileForm;
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges || isSaving, ({ data }) => {
    if (isSaving) showErrorToast('Still saving your profile. Wait a moment.');
    else setBlockedAction(data.action);
  });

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
        message={describeDiscard(profileForm)}
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        onConfirm={discardChanges}
        onClose={() => setBlockedAction(null)}
      />
    </>
  );
}
