import { Button, Modal, Stack, Text, ThemeIcon } from '@mantine/core';
import { useEffect, useState, type ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoCreateOutline } from 'react-icons/io5';
import { NavigationType, useBeforeUnload, useBlocker } from 'react-router';
import type { Tone } from '../theme/colors';
import classes from './Dialog.module.css';
import { DialogActions } from './DialogActions';
import { DialogContext, NO_GUARD } from './dialogContext';

interface DialogProps {
  isOpen: boolean;
  onClose: () => void;
  /** Called when the closing transition has ended. */
  onClosed?: () => void;
  title: string;
  subtitle?: ReactNode;
  icon?: IconType;
  tone?: Tone;
  /** Mounted only while the dialog is open, so a form inside is reset each time. */
  children: ReactNode;
}

interface DialogFrameProps extends DialogProps {
  /** Another dialog is on top of this one. */
  isCovered?: boolean;
  isPending?: boolean;
  closeOnEscape?: boolean;
}

function DialogFrame({
  isOpen,
  isCovered = false,
  isPending = false,
  closeOnEscape = true,
  onClose,
  onClosed,
  title,
  subtitle,
  icon: Icon,
  tone,
  children,
}: DialogFrameProps): ReactNode {
  return (
    <Modal.Root
      opened={isOpen}
      onClose={onClose}
      onExitTransitionEnd={onClosed}
      centered
      size={500}
      padding={0}
      lockScroll={false}
      closeOnClickOutside={false}
      closeOnEscape={closeOnEscape}
      classNames={{ inner: classes.inner, content: classes.content }}
    >
      <Modal.Overlay />
      <Modal.Content inert={isCovered || !isOpen}>
        <div className={classes.header}>
          {Icon && (
            <ThemeIcon size={44} color={tone}>
              <Icon size={22} />
            </ThemeIcon>
          )}
          <div className={classes.heading}>
            <Modal.Title className={classes.title}>{title}</Modal.Title>
            {subtitle && <Text c="dimmed">{subtitle}</Text>}
          </div>
          <Modal.CloseButton
            aria-label="Close"
            size={44}
            iconSize={22}
            radius="xl"
            disabled={isPending}
          />
        </div>
        <Modal.Body>{children}</Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}

/** While mounted, the browser's Back and Forward call `onBlock` instead of navigating. */
function HistoryBlocker({ onBlock }: { onBlock: () => void }): null {
  const blocker = useBlocker(({ historyAction }) => historyAction === NavigationType.Pop);
  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    blocker.reset();
    onBlock();
  }, [blocker, onBlock]);
  return null;
}

/** Its content can prevent closing with useDialogGuard, as DialogForm does. */
export function Dialog({ children, ...props }: DialogProps): ReactNode {
  const [{ isPending, isDirty }, setGuard] = useState(NO_GUARD);
  const [isConfirming, setIsConfirming] = useState(false);
  const isGuarded = props.isOpen && (isPending || isDirty);

  useBeforeUnload((event) => {
    if (isGuarded) event.preventDefault();
  });

  function requestClose(): void {
    if (isPending) return;
    // This also handles Escape for the confirmation, so that one key press has one effect.
    if (isDirty) setIsConfirming(!isConfirming);
    else props.onClose();
  }

  function discardInput(): void {
    setIsConfirming(false);
    props.onClose();
  }

  return (
    <DialogFrame {...props} isCovered={isConfirming} isPending={isPending} onClose={requestClose}>
      <DialogContext value={{ setGuard, requestClose }}>{children}</DialogContext>
      {isGuarded && <HistoryBlocker onBlock={requestClose} />}
      <DialogFrame
        isOpen={isConfirming}
        closeOnEscape={false}
        onClose={() => setIsConfirming(false)}
        title="Discard what you entered?"
        icon={IoCreateOutline}
      >
        <Stack>
          <Text c="dimmed">If you close this form, you’ll have to enter it again.</Text>
          <DialogActions>
            <Button variant="default" onClick={discardInput}>
              Discard
            </Button>
            <Button data-autofocus onClick={() => setIsConfirming(false)}>
              Keep editing
            </Button>
          </DialogActions>
        </Stack>
      </DialogFrame>
    </DialogFrame>
  );
}
