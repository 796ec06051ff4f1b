import { useNetwork } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoCloudOfflineOutline } from 'react-icons/io5';
import { Banner } from './Banner';

export function OfflineBanner(): ReactNode {
  const { online } = useNetwork();
  if (online) return null;
  return (
    <Banner tone="primary" icon={IoCloudOfflineOutline}>
      You’re offline. Changes can’t be saved until you reconnect.
    </Banner>
  );
}
