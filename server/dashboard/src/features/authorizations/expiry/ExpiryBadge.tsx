import type { ReactNode } from 'react';
import { IoHourglassOutline } from 'react-icons/io5';
import type { Authorization } from '../../../api/types';
import { AttentionLabel } from '../AttentionLabel';
import { formatTimeLeft } from './expiry';

export function ExpiryBadge({ authorization }: { authorization: Authorization }): ReactNode {
  if (!authorization.expires_soon || !authorization.expires_at) return null;
  return (
    <AttentionLabel tone="warning" icon={IoHourglassOutline}>
      Expires {formatTimeLeft(authorization.expires_at)}
    </AttentionLabel>
  );
}
