import type { ReactNode } from 'react';
import { getErrorMessage } from '../lib/errorMessages';
import { Notice } from './Notice';

export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  if (!error) return null;
  return (
    <Notice tone="danger" role="alert">
      {getErrorMessage(error)}
    </Notice>
  );
}
