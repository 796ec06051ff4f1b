import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { FormError } from '@/components/form/FormError';
import { FormField } from '@/components/form/FormField';
import type { ProfileFormState } from '@/hooks/account/useProfileForm';

import { PhotoField } from './PhotoField';

type ProfileFormProps = { form: ProfileFormState; submitLabel: string };

export function ProfileForm({ form, submitLabel }: ProfileFormProps): ReactElement {
  const { control, picker, isSaving, saveProfile } = form;
  const name = useWatch({ control, name: 'display_name' });

  return (
    <>
      <PhotoField name={name.trim()} picker={picker} isDisabled={isSaving} />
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
