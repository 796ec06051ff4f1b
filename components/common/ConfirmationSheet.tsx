import type { ReactElement } from 'react';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';
import { Notice } from './Notice';

type ConfirmationSheetProps = Omit<BottomSheetProps, 'tone'> & {
  tone?: 'danger' | 'primary';
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  error?: string;
};

export function ConfirmationSheet({
  tone = 'danger',
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  isLoading = false,
  isConfirmDisabled = false,
  error,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  // The sheet stays open during the request, so that it can display `error`.
  function closeUnlessLoading(): void {
    if (!isLoading) onClose();
  }

  return (
    <BottomSheet tone={tone} onClose={closeUnlessLoading} {...sheetProps}>
      {children}
      {error ? <Notice tone="danger" message={error} isAlert /> : null}
      <Button
        label={confirmLabel}
        variant={tone}
        isLoading={isLoading}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" isDisabled={isLoading} onPress={onClose} />
    </BottomSheet>
  );
}
