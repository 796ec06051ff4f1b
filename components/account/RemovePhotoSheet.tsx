import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/common/ConfirmationSheet';
import { useRemovePhoto } from '@/hooks/account/useAccountActions';
import { getErrorMessage } from '@/lib/api/errorMessages';

type RemovePhotoSheetProps = { isVisible: boolean; onClose: () => void };

export function RemovePhotoSheet({ isVisible, onClose }: RemovePhotoSheetProps): ReactElement {
  const removal = useRemovePhoto();

  function closeSheet(): void {
    removal.reset();
    onClose();
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      icon="image-outline"
      title="Remove your photo?"
      message="It’s erased from Sentby. People who check your card will see your initials, and may ask for photo ID. A photo you add later needs approval from each of your companies."
      confirmLabel="Remove photo"
      cancelLabel="Keep my photo"
      isLoading={removal.isPending}
      error={removal.isError ? getErrorMessage(removal.error) : undefined}
      onConfirm={() => removal.mutate(undefined, { onSuccess: closeSheet })}
      onClose={closeSheet}
    />
  );
}
