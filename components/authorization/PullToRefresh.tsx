import type { ReactElement } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { useManualRefresh } from '@/hooks/authorization/useManualRefresh';
import { useTheme } from '@/hooks/common/useTheme';

type PullToRefreshProps = ViewProps & { refetch: () => Promise<unknown> };

/** On Android, a scroll view passes its own content and style in `viewProps`. */
export function PullToRefresh({ refetch, ...viewProps }: PullToRefreshProps): ReactElement {
  const { colors } = useTheme();
  const { isRefreshing, startRefresh } = useManualRefresh(refetch);

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...viewProps}
    />
  );
}
