import { ActionIcon, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoClose } from 'react-icons/io5';
import type { StatusCounts } from '../../../api/types';
import { formatNumber } from '../../../lib/counts';
import type { Filters } from '../useFilters';
import { BulkActions } from './BulkActions';
import { SelectAllButton } from './SelectAllButton';
import classes from './SelectionBar.module.css';
import type { Selection } from './useSelection';

interface SelectionBarProps {
  selection: Selection;
  filters: Filters;
  counts: StatusCounts | undefined;
}

export function SelectionBar({ selection, filters, counts }: SelectionBarProps): ReactNode {
  if (selection.ids.size === 0) return null;

  function clearSelection(): void {
    selection.replaceIds([]);
  }

  return (
    <section aria-label="Selection" className={classes.bar}>
      <Group gap={4} wrap="nowrap" className={classes.summary}>
        <ActionIcon aria-label="Clear selection" onClick={clearSelection}>
          <IoClose />
        </ActionIcon>
        <Text role="status" fw={600} flex="none">
          {formatNumber(selection.ids.size)} selected
        </Text>
        {counts && <SelectAllButton selection={selection} filters={filters} counts={counts} />}
      </Group>
      <Group gap="xs" wrap="nowrap" className={classes.actions}>
        <BulkActions ids={[...selection.ids]} onDone={clearSelection} />
      </Group>
    </section>
  );
}
