import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { FormError } from '@/components/form/FormError';
import { FormField } from '@/components/form/FormField';
import type { ProfileFormState } from '@/hooks/account/useProfileForm';

import { PhotoChangeNotice } from './PhotoChangeNotice';
import { PhotoField } from './PhotoField';

type ProfileFormProps = { form: ProfileFormState; submitLabel: string };

export function ProfileForm({ form, submitLabel }: ProfileFormProps): ReactElement {
  const { control, name, picker, hasUnsavedPhoto, isSaving, saveProfile } = form;
  const isOnlyPhotoSaved = form.hasUploadedPhoto && !hasUnsavedPhoto && form.hasChanges;

  return (
    <>
      <PhotoField
        name={name}
        picker={picker}
        hasUnsavedPhoto={hasUnsavedPhoto}
        isDisabled={isSaving}
      />
      <FormField
        control={control}
        name="display_name"
        label="Your name"
        icon="person-outline"
        hint="For your account. Your card shows the name your company entered."
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {hasUnsavedPhoto && <PhotoChangeNotice />}
      {isOnlyPhotoSaved && (
        <Notice icon="checkmark-circle-outline" message="Your new photo is saved." />
      )}
      <FormError control={control} />
      <Button
        label={submitLabel}
        isLoading={isSaving}
        isDisabled={picker.pendingSource !== null}
        onPress={saveProfile}
      />
    </>
  );
}
