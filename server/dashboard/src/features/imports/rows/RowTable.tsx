import { useRef, useState, type ReactNode } from 'react';
import type { ImportRow } from '../../../api/types';
import { DataTable } from '../../../components/DataTable';
import { Pager } from '../../../components/Pager';
import classes from './RowTable.module.css';
import { StaffRow } from './StaffRow';

const PAGE_SIZE = 50;

interface RowTableProps {
  label: string;
  rows: ImportRow[];
  includesRevoked?: boolean;
}

export function RowTable({ label, rows, includesRevoked = false }: RowTableProps): ReactNode {
  const [offset, setOffset] = useState(0);
  const containerRef = useRef<HTMLDivElement>(null);
  const pageRows = rows.slice(offset, offset + PAGE_SIZE);

  function showPage(pageOffset: number): void {
    setOffset(pageOffset);
    containerRef.current?.scrollIntoView();
  }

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
          {pageRows.map((row) => (
            <StaffRow key={row.row_number} row={row} includesRevoked={includesRevoked} />
          ))}
        </tbody>
      </DataTable>
      {rows.length > PAGE_SIZE && (
        <Pager
          offset={offset}
          rowCount={pageRows.length}
          totalCount={rows.length}
          onPrevious={offset > 0 ? () => showPage(offset - PAGE_SIZE) : undefined}
          onNext={offset + PAGE_SIZE < rows.length ? () => showPage(offset + PAGE_SIZE) : undefined}
        />
      )}
    </div>
  );
}
