import type { PropsWithChildren, ReactElement } from 'react';
import { Modal } from 'react-native';

type OverlayModalProps = PropsWithChildren<{
  label: string;
  isVisible: boolean;
  onClose: () => void;
}>;

/** A modal that extends under the system bars and closes on Android's back button. */
export function OverlayModal({
  label,
  isVisible,
  onClose,
  children,
}: OverlayModalProps): ReactElement {
  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
