import { useForm, type Control } from 'react-hook-form';

import { useDependencies } from '@/hooks/common/useDependencies';
import { useFormMutation } from '@/hooks/form/useFormMutation';
import { createResolver, profileSchema } from '@/lib/forms/schemas';
import { updateDisplayName, uploadPhoto } from '@/services/accountApi';

import { useCurrentUser } from './useCurrentUser';
import { usePhotoPicker, type PhotoPicker } from './usePhotoPicker';

export type ProfileFormState = {
  control: Control<{ display_name: string }>;
  picker: PhotoPicker;
  hasChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
  saveProfile: () => void;
};

export function useProfileForm(): ProfileFormState {
  const { authenticatedApi, session } = useDependencies();
  const user = useCurrentUser();
  const picker = usePhotoPicker();
  const form = useForm({
    resolver: createResolver(profileSchema),
    defaultValues: { display_name: user?.display_name ?? '' },
  });

  const save = useFormMutation(form, async ({ display_name }) => {
    // The name goes last, because saving it ends Profile Setup and would lose a failed upload.
    if (picker.photo) session.updateUser(await uploadPhoto(authenticatedApi, picker.photo.file));
    session.updateUser(await updateDisplayName(authenticatedApi, display_name));
  });

  return {
    control: form.control,
    picker,
    hasChanges: form.formState.isDirty || picker.photo !== null,
    isSaving: save.isPending,
    isSaved: save.isSuccess,
    saveProfile: form.handleSubmit(save.mutate),
  };
}
