import { useRef, type ReactNode } from 'react';
import { DataTable } from '../../../components/DataTable';
import { Pager } from '../../../components/Pager';
import { usePage } from '../usePage';
import type { ReviewRow } from './reviewRows';
import classes from './RowTable.module.css';
import { StaffRow } from './StaffRow';

const PAGE_SIZE = 50;

interface RowTableProps {
  label: string;
  rows: ReviewRow[];
  renderAction?: (row: ReviewRow) => ReactNode;
}

export function RowTable({ label, rows, renderAction }: RowTableProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const { pageItems, pagerProps } = usePage(rows, PAGE_SIZE, () =>
    containerRef.current?.scrollIntoView(),
  );

  return (
    <div ref={containerRef} className={classes.container}>
      <DataTable label={label}>
        <thead>
          <tr>
            <th className={classes.numberColumn}>Row</th>
            <th>Representative</th>
            <th className={classes.roleColumn}>Role</th>
            <th className={classes.expiresColumn}>Expires</th>
            <th className={classes.statusColumn}>Status</th>
          </tr>
        </thead>
        <tbody>
          {pageItems.map((row) => (
            <StaffRow key={row.row_number} row={row} action={renderAction?.(row)} />
          ))}
        </tbody>
      </DataTable>
      {pagerProps && <Pager {...pagerProps} />}
    </div>
  );
}
