import type { ReactNode } from 'react';
import type { EffectiveStatus } from '../../api/types';
import { Pill } from '../../components/Pill';
import { STATUS_STYLES } from './statuses';

export function StatusPill({ status }: { status: EffectiveStatus }): ReactNode {
  const { label, tone, icon } = STATUS_STYLES[status];
  return (
    <Pill tone={tone} icon={icon}>
      {label}
    </Pill>
  );
}
