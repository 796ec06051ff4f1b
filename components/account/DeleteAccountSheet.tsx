import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ConfirmationSheet } from '@/components/common/ConfirmationSheet';
import { FormField } from '@/components/form/FormField';
import { fontFamilies } from '@/constants/fonts';
import { useDeleteAccount } from '@/hooks/account/useAccountActions';
import { useAuthorizations } from '@/hooks/authorization/useAuthorizations';
import { describeAccountDeletion } from '@/lib/account/describeAccountDeletion';
import { getErrorMessage } from '@/lib/api/errorMessages';
import { createResolver, DELETE_CONFIRMATION, deleteAccountSchema } from '@/lib/forms/schemas';

type DeleteAccountSheetProps = { isVisible: boolean; onClose: () => void };

export function DeleteAccountSheet({ isVisible, onClose }: DeleteAccountSheetProps): ReactElement {
  const list = useAuthorizations({ enabled: isVisible });
  const currentAuthorizations = list.isSuccess && !list.isFetching ? list.data : undefined;
  const deletion = useDeleteAccount();
  const form = useForm({
    resolver: createResolver(deleteAccountSchema),
    defaultValues: { confirmation: '' },
  });

  function closeSheet(): void {
    form.reset();
    deletion.reset();
    onClose();
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      icon="trash-outline"
      title="Delete your account?"
      message={describeAccountDeletion(currentAuthorizations)}
      confirmLabel="Delete account"
      cancelLabel="Keep my account"
      isConfirmDisabled={!form.formState.isValid}
      isLoading={deletion.isPending}
      error={deletion.isError ? getErrorMessage(deletion.error) : undefined}
      onConfirm={deletion.mutate}
      onClose={closeSheet}
    >
      <FormField
        control={form.control}
        name="confirmation"
        label={`Type ${DELETE_CONFIRMATION} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        style={styles.input}
      />
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fontFamilies.semiBold, letterSpacing: 2 },
});
