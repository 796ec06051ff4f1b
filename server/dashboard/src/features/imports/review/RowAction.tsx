import { Checkbox } from '@mantine/core';
import type { ReactNode } from 'react';
import type { ReviewRow } from '../rows/reviewRows';

interface RowActionProps {
  row: ReviewRow;
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function RowAction({ row, label, isChecked, onChange }: RowActionProps): ReactNode {
  return (
    <Checkbox
      mt={6}
      label={label}
      aria-label={`${label}: ${row.rep_name}`}
      checked={isChecked}
      onChange={(event) => onChange(event.currentTarget.checked)}
    />
  );
}
