import { createContext, useContext } from 'react';
import type { Authorization } from '../../api/types';

interface PageDialogs {
  /** `previous` is an ended authorization to issue again. */
  openIssueDialog: (previous?: Authorization) => void;
  openPhotoReview: (queue: Authorization[]) => void;
}

/** The page owns these dialogs, because they outlive the row or panel that opens them. */
export const PageDialogsContext = createContext<PageDialogs | null>(null);

export function usePageDialogs(): PageDialogs {
  const dialogs = useContext(PageDialogsContext);
  if (!dialogs) throw new Error('usePageDialogs requires an enclosing AuthorizationsPage');
  return dialogs;
}
