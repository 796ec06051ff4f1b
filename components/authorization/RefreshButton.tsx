import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { useManualRefresh } from '@/hooks/authorization/useManualRefresh';

type RefreshButtonProps = Pick<ComponentProps<typeof Button>, 'label' | 'variant'> & {
  refetch: () => Promise<unknown>;
};

export function RefreshButton({ refetch, ...buttonProps }: RefreshButtonProps): ReactElement {
  const { isRefreshing, startRefresh } = useManualRefresh(refetch);
  return <Button icon="refresh" isLoading={isRefreshing} onPress={startRefresh} {...buttonProps} />;
}
