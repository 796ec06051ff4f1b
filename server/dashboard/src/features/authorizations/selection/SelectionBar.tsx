import { ActionIcon, Button, Group } from '@mantine/core';
import { useDidUpdate, useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoChevronUp, IoClose } from 'react-icons/io5';
import { formatNumber } from '../../../lib/counts';
import { restoreLostFocus } from '../focus';
import { BulkActions } from './BulkActions';
import classes from './SelectionBar.module.css';
import { SelectionDialog } from './SelectionDialog';
import type { Selection } from './useSelection';

interface SelectionBarProps {
  selection: Selection;
  /** Shown after the count. */
  children: ReactNode;
}

export function SelectionBar({ selection, children }: SelectionBarProps): ReactNode {
  const [isDialogOpen, dialog] = useDisclosure();
  const { targets } = selection;

  useDidUpdate(restoreLostFocus, [targets.length]);

  return (
    <>
      {targets.length > 0 && (
        <section aria-label="Selection" className={classes.bar}>
          <Group gap={0} className={classes.summary}>
            <ActionIcon
              aria-label="Clear selection"
              onClick={() => selection.removeTargets(targets)}
            >
              <IoClose />
            </ActionIcon>
            <Button
              variant="light"
              aria-haspopup="dialog"
              rightSection={<IoChevronUp size={16} />}
              onClick={dialog.open}
            >
              <span aria-live="polite">{formatNumber(targets.length)} selected</span>
            </Button>
            {children}
          </Group>
          <Group gap={6} className={classes.actions}>
            <BulkActions selection={selection} />
          </Group>
        </section>
      )}
      <SelectionDialog isOpen={isDialogOpen} selection={selection} onClose={dialog.close} />
    </>
  );
}
