import type { ReactNode } from 'react';
import classes from './DataTable.module.css';

interface DataTableProps {
  label: string;
  /** Dims and disables rows that are about to be replaced. */
  isStale?: boolean;
  children: ReactNode;
}

/** The layout is fixed, so the header cells set the column widths. */
export function DataTable({ label, isStale = false, children }: DataTableProps): ReactNode {
  return (
    <table aria-label={label} inert={isStale} className={classes.table}>
      {children}
    </table>
  );
}
