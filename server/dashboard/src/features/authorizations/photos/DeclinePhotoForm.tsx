import { Box, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../../api/apiError';
import type { Authorization } from '../../../api/types';
import { DialogForm } from '../../../components/DialogForm';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { showErrorToast, showSuccessToast } from '../../../lib/toasts';
import { PhotoFigure } from './PhotoFigure';
import { reviewPhoto } from './photoService';

interface DeclinePhotoFormProps {
  authorization: Authorization;
  onClose: () => void;
}

/** Declines the photo that was visible when the form opened. */
export function DeclinePhotoForm({ authorization, onClose }: DeclinePhotoFormProps): ReactNode {
  const form = useForm({ initialValues: { photoUrl: authorization.rep_photo_url ?? '' } });
  const submission = useFormSubmission(form, async ({ photoUrl }) => {
    try {
      await reviewPhoto(authorization.id, { photo_url: photoUrl, decision: 'decline' });
      showSuccessToast('Photo declined');
    } catch (error) {
      if (!hasErrorCode(error, 'photo_changed')) throw error;
      // A retry cannot succeed, and the panel behind the dialog shows the current photo.
      showErrorToast(error);
    }
    onClose();
  });

  return (
    <DialogForm submission={submission} submitLabel="Decline photo" tone="danger">
      <Box w={180} mx="auto" ta="center">
        <PhotoFigure
          name={authorization.rep_name}
          photoUrl={form.values.photoUrl}
          caption="People see now"
        />
      </Box>
      <Text c="dimmed">
        People who check will see initials until you approve another photo. This covers all their
        authorizations, which stay active. We’ll email them.
      </Text>
    </DialogForm>
  );
}
