import { Checkbox } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoBanOutline } from 'react-icons/io5';
import { Notice } from '../../../components/Notice';
import { formatCount } from '../../../lib/counts';

interface RevokedNoticeProps {
  rowCount: number;
  isIncluded: boolean;
  onChange: (isIncluded: boolean) => void;
}

export function RevokedNotice({ rowCount, isIncluded, onChange }: RevokedNoticeProps): ReactNode {
  return (
    <Notice tone="warning" icon={IoBanOutline}>
      This list has {rowCount === 1 ? 'someone' : 'people'} whose last authorization was revoked.
      They’re skipped unless you include them.
      <Checkbox
        mt="xs"
        c="var(--color-text)"
        label={`Include ${formatCount(rowCount, 'previously revoked row')}`}
        checked={isIncluded}
        onChange={(event) => onChange(event.currentTarget.checked)}
      />
    </Notice>
  );
}
