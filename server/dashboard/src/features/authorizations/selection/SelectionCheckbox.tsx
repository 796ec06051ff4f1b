import { Center, Checkbox } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Authorization } from '../../../api/types';
import { isOpenAuthorization } from '../statuses';
import type { Selection } from './useSelection';

interface SelectionCheckboxProps {
  label: string;
  authorizations: Authorization[];
  selection: Selection;
}

/** Fills its table cell, so that a click beside the box does not open the row. */
export function SelectionCheckbox({
  label,
  authorizations,
  selection,
}: SelectionCheckboxProps): ReactNode {
  const targets = authorizations.filter(
    (authorization) => isOpenAuthorization(authorization) || selection.isSelected(authorization),
  );
  if (targets.length === 0) return null;

  const selectedCount = targets.filter(selection.isSelected).length;
  const isChecked = selectedCount === targets.length;
  return (
    <Center component="label" pos="absolute" inset={0}>
      <Checkbox
        aria-label={label}
        size="1.125rem"
        checked={isChecked}
        indeterminate={selectedCount > 0 && !isChecked}
        onChange={() =>
          isChecked ? selection.removeTargets(targets) : selection.addTargets(targets)
        }
      />
    </Center>
  );
}
