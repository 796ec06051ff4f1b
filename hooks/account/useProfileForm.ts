import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { useReloadAuthorizations } from '@/hooks/authorization/useAuthorizations';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useFormMutation } from '@/hooks/form/useFormMutation';
import { hasErrorCode } from '@/lib/api/apiError';
import { getProfileErrorMessage } from '@/lib/api/errorMessages';
import type { PickedPhoto } from '@/lib/device/types';
import { createResolver, profileSchema } from '@/lib/forms/schemas';
import { updateDisplayName, uploadPhoto } from '@/services/accountApi';

import { useCurrentUser } from './useCurrentUser';
import { usePhotoPicker, type PhotoPicker } from './usePhotoPicker';
import { useProfileRefresh } from './useProfileRefresh';

type ProfileValues = { display_name: string };

export type ProfileFormState = {
  control: Control<ProfileValues>;
  name: string;
  picker: PhotoPicker;
  hasUnsavedPhoto: boolean;
  hasChanges: boolean;
  /** A save has stored a photo, even if it then failed to store the name. */
  hasUploadedPhoto: boolean;
  /** A save got no response, and may have been applied. */
  hasUnknownOutcome: boolean;
  isSaving: boolean;
  isSaved: boolean;
  saveProfile: () => void;
};

/** `suggestedName` fills the field of a user who has no name yet. */
export function useProfileForm(suggestedName = ''): ProfileFormState {
  const { authenticatedApi, session } = useDependencies();
  const user = useCurrentUser();
  const picker = usePhotoPicker();
  const reloadAuthorizations = useReloadAuthorizations();
  const [uploadedPhoto, setUploadedPhoto] = useState<PickedPhoto | null>(null);
  const [hasUnknownOutcome, setHasUnknownOutcome] = useState(false);
  const unsavedPhoto = picker.photo === uploadedPhoto ? null : picker.photo;
  useProfileRefresh();

  const form = useForm({
    resolver: createResolver(profileSchema),
    // The field follows the profile until the user edits it.
    values: { display_name: user?.display_name ?? suggestedName },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const name = useWatch({ control: form.control, name: 'display_name' }).trim();
  const isNameEdited = form.formState.dirtyFields.display_name === true;

  async function sendChanges({ display_name }: ProfileValues): Promise<void> {
    if (unsavedPhoto) {
      const previousUrl = user?.photo_url ?? null;
      session.updateUser(await uploadPhoto(authenticatedApi, unsavedPhoto.file, previousUrl));
      setUploadedPhoto(unsavedPhoto);
      reloadAuthorizations();
    }
    // The name goes last, because saving it ends Profile Setup and would lose a failed upload.
    if (display_name !== user?.display_name) {
      session.updateUser(await updateDisplayName(authenticatedApi, display_name));
    }
  }

  const save = useFormMutation(
    form,
    (values) =>
      sendChanges(values).catch((error) => {
        if (hasErrorCode(error, 'unknown_outcome')) setHasUnknownOutcome(true);
        throw error;
      }),
    getProfileErrorMessage,
  );

  return {
    control: form.control,
    name,
    picker,
    hasUnsavedPhoto: unsavedPhoto !== null,
    hasChanges: !save.isSuccess && (unsavedPhoto !== null || isNameEdited),
    hasUploadedPhoto: uploadedPhoto !== null,
    hasUnknownOutcome,
    isSaving: save.isPending,
    isSaved: save.isSuccess,
    saveProfile: form.handleSubmit(save.mutate),
  };
}
