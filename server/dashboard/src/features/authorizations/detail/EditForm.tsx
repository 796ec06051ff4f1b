import { Text } from '@mantine/core';
import { useForm, type FormErrors } from '@mantine/form';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../../api/apiError';
import type { Authorization } from '../../../api/types';
import { DialogForm } from '../../../components/DialogForm';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { getErrorMessage } from '../../../lib/errorMessages';
import { getFieldMessages, validateRequired } from '../../../lib/fieldMessages';
import { showSuccessToast } from '../../../lib/toasts';
import { editAuthorization } from '../authorizationService';
import { NameField, RoleField } from '../representativeFields';

interface EditFormProps {
  authorization: Authorization;
  onClose: () => void;
}

function getFieldErrors(error: unknown): FormErrors {
  return hasErrorCode(error, 'duplicate_authorization')
    ? { role: getErrorMessage(error) }
    : getFieldMessages(error);
}

export function EditForm({ authorization, onClose }: EditFormProps): ReactNode {
  const form = useForm({
    initialValues: { rep_name: authorization.rep_name, role: authorization.role },
    validate: { rep_name: validateRequired, role: validateRequired },
  });

  // An untouched field is not sent, so that it cannot undo another admin's correction.
  async function saveChanges({ rep_name, role }: typeof form.values): Promise<void> {
    if (form.isDirty()) {
      await editAuthorization(authorization.id, {
        ...(form.isDirty('rep_name') && { rep_name }),
        ...(form.isDirty('role') && { role }),
      });
      showSuccessToast('Changes saved');
    }
    onClose();
  }

  const submission = useFormSubmission(form, saveChanges, getFieldErrors);

  return (
    <DialogForm submission={submission} submitLabel="Save changes">
      <Text c="dimmed">The ID and card stay the same. We’ll email them what changed.</Text>
      <NameField data-autofocus {...form.getInputProps('rep_name')} />
      <RoleField {...form.getInputProps('role')} />
    </DialogForm>
  );
}
