import { Modal, ThemeIcon } from '@mantine/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import type { Tone } from '../theme/colors';
import classes from './Dialog.module.css';

interface DialogProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  icon: IconType;
  tone?: Tone;
  /** Mounted only while the dialog is open, so a form inside is reset each time. */
  children: ReactNode;
}

export function Dialog({
  isOpen,
  onClose,
  title,
  icon: Icon,
  tone,
  children,
}: DialogProps): ReactNode {
  return (
    <Modal.Root
      opened={isOpen}
      onClose={onClose}
      centered
      size={500}
      padding={0}
      lockScroll={false}
      closeOnClickOutside={false}
      classNames={{ inner: classes.inner, content: classes.content }}
    >
      <Modal.Overlay />
      <Modal.Content>
        <div className={classes.header}>
          <ThemeIcon size={44} color={tone}>
            <Icon size={22} />
          </ThemeIcon>
          <Modal.Title className={classes.title}>{title}</Modal.Title>
          <Modal.CloseButton aria-label="Close" size={44} iconSize={22} radius="xl" />
        </div>
        <Modal.Body>{children}</Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}
