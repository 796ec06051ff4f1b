import { createContext, useContext, useLayoutEffect } from 'react';

export interface DialogGuard {
  /** A request is under way, so the dialog cannot be closed. */
  isPending: boolean;
  /** Closing would discard input, so the dialog asks first. */
  isDirty: boolean;
}

export const NO_GUARD: DialogGuard = { isPending: false, isDirty: false };

interface DialogControls {
  setGuard: (guard: DialogGuard) => void;
  requestClose: () => void;
}

export const DialogContext = createContext<DialogControls | null>(null);

/** Guards the enclosing Dialog, and returns the handler for a Cancel button. */
export function useDialogGuard({ isPending, isDirty }: DialogGuard): () => void {
  const controls = useContext(DialogContext);
  if (!controls) throw new Error('useDialogGuard requires an enclosing Dialog');
  const { setGuard, requestClose } = controls;

  useLayoutEffect(() => {
    setGuard({ isPending, isDirty });
    return () => setGuard(NO_GUARD);
  }, [setGuard, isPending, isDirty]);

  return requestClose;
}
