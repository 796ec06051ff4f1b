import { Button, Stack, Text, TextInput } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoCheckboxOutline, IoSearchOutline } from 'react-icons/io5';
import { Dialog } from '../../../components/Dialog';
import { DialogActions } from '../../../components/DialogActions';
import { formatCount } from '../../../lib/counts';
import { TargetList } from '../bulk/TargetList';
import { restoreLostFocus } from '../focus';
import type { Selection } from './useSelection';

const MIN_SEARCHABLE_COUNT = 8;

interface SelectionEditorProps {
  selection: Selection;
  onClose: () => void;
}

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toLowerCase();
}

function SelectionEditor({ selection, onClose }: SelectionEditorProps): ReactNode {
  const [search, setSearch] = useState('');
  const matches = selection.targets.filter(({ rep_name, role }) =>
    foldText(rep_name + role).includes(foldText(search)),
  );

  return (
    <Stack>
      {(search !== '' || selection.targets.length >= MIN_SEARCHABLE_COUNT) && (
        <TextInput
          aria-label="Find in the selection"
          placeholder="Name or role"
          autoComplete="off"
          leftSection={<IoSearchOutline />}
          value={search}
          onChange={(event) => setSearch(event.currentTarget.value)}
        />
      )}
      {matches.length > 0 ? (
        <TargetList
          label="Selected"
          targets={matches}
          onRemove={(target) => selection.removeTargets([target])}
        />
      ) : (
        <Text c="dimmed" ta="center" py="lg">
          {search ? 'Nobody in the selection matches.' : 'Nobody is selected.'}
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
