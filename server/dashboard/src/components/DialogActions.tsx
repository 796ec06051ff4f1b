import type { ReactNode } from 'react';
import classes from './DialogActions.module.css';
import { ErrorNotice } from './ErrorNotice';

interface DialogActionsProps {
  error?: Error | null;
  children: ReactNode;
}

/** Stays in view, together with `error`, while the dialog's content scrolls. */
export function DialogActions({ error = null, children }: DialogActionsProps): ReactNode {
  return (
    <div className={classes.footer}>
      <ErrorNotice error={error} />
      <div className={classes.actions}>{children}</div>
    </div>
  );
}
