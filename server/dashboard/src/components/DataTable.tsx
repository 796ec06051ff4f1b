import type { ReactNode } from 'react';
import classes from './DataTable.module.css';

interface DataTableProps {
  label: string;
  children: ReactNode;
}

/** The layout is fixed, so the header cells set the column widths. */
export function DataTable({ label, children }: DataTableProps): ReactNode {
  return (
    <table aria-label={label} className={classes.table}>
      {children}
    </table>
  );
}
