import { Button, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCheckboxOutline } from 'react-icons/io5';
import { Dialog } from '../../../components/Dialog';
import { DialogActions } from '../../../components/DialogActions';
import { formatCount } from '../../../lib/counts';
import { TargetList } from '../bulk/TargetList';
import { restoreLostFocus } from '../focus';
import type { Selection } from './useSelection';

const nameCollator = new Intl.Collator();

interface SelectionEditorProps {
  selection: Selection;
  onClose: () => void;
}

function SelectionEditor({ selection, onClose }: SelectionEditorProps): ReactNode {
  const targets = [...selection.targets].sort((first, second) =>
    nameCollator.compare(first.rep_name, second.rep_name),
  );

  return (
    <Stack>
      {targets.length > 0 ? (
        <>
          <Text c="dimmed">Remove people here, or search the table and untick them.</Text>
          <TargetList
            label="Selected"
            targets={targets}
            onRemove={(target) => selection.removeTargets([target])}
          />
        </>
      ) : (
        <Text c="dimmed" ta="center" py="lg">
          Nobody is selected.
        </Text>
      )}
      <DialogActions>
        <Button onClick={onClose}>Done</Button>
      </DialogActions>
    </Stack>
  );
}

export function SelectionDialog({
  isOpen,
  ...props
}: SelectionEditorProps & { isOpen: boolean }): ReactNode {
  return (
    <Dialog
      isOpen={isOpen}
      onClose={props.onClose}
      onClosed={restoreLostFocus}
      title="Your selection"
      subtitle={formatCount(props.selection.targets.length, 'authorization')}
      icon={IoCheckboxOutline}
    >
      <SelectionEditor {...props} />
    </Dialog>
  );
}
