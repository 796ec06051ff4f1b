import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';

import { AppText } from './AppText';

type FieldMessageProps = { error?: string; hint?: string };

/** The line under an input. `error` replaces `hint` and is announced to screen readers. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);

  if (!error && !hint) return null;
  return (
    <AppText
      size="small"
      color={error ? 'danger' : 'textSecondary'}
      role={error ? 'alert' : undefined}
    >
      {error || hint}
    </AppText>
  );
}
