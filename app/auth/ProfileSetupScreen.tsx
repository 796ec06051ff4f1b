import type { ReactElement } from 'react';

import { ProfileForm } from '@/components/account/ProfileForm';
import { TextLink } from '@/components/auth/TextLink';
import { FormScreen } from '@/components/form/FormScreen';
import { useSignOut } from '@/hooks/account/useAccountActions';
import { useProfileForm } from '@/hooks/account/useProfileForm';
import { useAuthorizations } from '@/hooks/authorization/useAuthorizations';
import { isOpenStatus } from '@/lib/authorization/authorizationGroups';

export function ProfileSetupScreen(): ReactElement {
  const { data: authorizations } = useAuthorizations();
  const issuedName = authorizations?.find((item) => isOpenStatus(item.effective_status))?.rep_name;
  const profileForm = useProfileForm(issuedName);
  const signOut = useSignOut();

  return (
    <FormScreen
      title="Set up your profile"
      subtitle="A photo helps people see that it’s really you at the door."
      footer={<TextLink prompt="Wrong account?" label="Sign out" onPress={signOut} />}
    >
      <ProfileForm form={profileForm} submitLabel="Save and continue" />
    </FormScreen>
  );
}
