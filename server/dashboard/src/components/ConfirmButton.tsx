import { Button, type ButtonProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { ConfirmForm } from './ConfirmForm';
import { Dialog } from './Dialog';

interface ConfirmButtonProps {
  label: string;
  buttonProps?: ButtonProps & { 'aria-label'?: string };
  title: string;
  icon: IconType;
  phrase?: string;
  onConfirm: () => Promise<unknown>;
  /** The consequences, shown in the dialog. */
  children: ReactNode;
}

/** A button for an irreversible action, with a confirmation dialog. */
export function ConfirmButton({
  label,
  buttonProps,
  title,
  icon,
  phrase,
  onConfirm,
  children,
}: ConfirmButtonProps): ReactNode {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button variant="outline" color="danger" flex="none" onClick={open} {...buttonProps}>
        {label}
      </Button>
      <Dialog isOpen={isOpen} onClose={close} title={title} icon={icon} tone="danger">
        <ConfirmForm submitLabel={label} phrase={phrase} onConfirm={() => onConfirm().then(close)}>
          {children}
        </ConfirmForm>
      </Dialog>
    </>
  );
}
