import { notifications } from '@mantine/notifications';
import { IoAlertCircle, IoCheckmarkCircle } from 'react-icons/io5';
import { getErrorMessage } from './errorMessages';

const ERROR_DURATION_MS = 8000;
const TOAST_DEFAULTS = { color: 'transparent', closeButtonProps: { 'aria-label': 'Dismiss' } };

export function showSuccessToast(message: string): void {
  const icon = <IoCheckmarkCircle size={26} color="var(--color-success-tint)" />;
  notifications.show({ ...TOAST_DEFAULTS, message, icon, role: 'status' });
}

export function showWarningToast(message: string): void {
  const icon = <IoAlertCircle size={26} color="var(--color-warning-tint)" />;
  notifications.show({ ...TOAST_DEFAULTS, message, icon, autoClose: false });
}

export function showErrorToast(error: unknown): void {
  const icon = <IoAlertCircle size={26} color="var(--color-danger-tint)" />;
  const message = getErrorMessage(error);
  notifications.show({ ...TOAST_DEFAULTS, message, icon, autoClose: ERROR_DURATION_MS });
}
