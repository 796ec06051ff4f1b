import { Skeleton, Switch } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { queryClient, queryKeys } from '../../api/queryClient';
import { getData } from '../../api/request';
import { ErrorState } from '../../components/ErrorState';
import { SectionCard } from '../../components/SectionCard';
import { showErrorToast, showSuccessToast } from '../../lib/toasts';
import classes from './DailySummaryCard.module.css';

async function fetchIsEnabled(): Promise<boolean> {
  return (await getData(api.GET('/company/daily-summary'))).is_enabled;
}

async function saveIsEnabled(isEnabled: boolean): Promise<void> {
  await api.PUT('/company/daily-summary', { body: { is_enabled: isEnabled } });
  queryClient.setQueryData(queryKeys.dailySummary, isEnabled);
  showSuccessToast(`Daily summary turned ${isEnabled ? 'on' : 'off'}`);
}

export function DailySummaryCard(): ReactNode {
  const query = useQuery({ queryKey: queryKeys.dailySummary, queryFn: fetchIsEnabled });
  const update = useMutation({ mutationFn: saveIsEnabled, onError: showErrorToast });

  return (
    <SectionCard
      title="Daily summary"
      description="One email to you, only when something is new: photos to review, ended cards that were checked, upcoming expiries and failed emails."
      aside={
        !query.isLoadingError && (
          <Skeleton visible={query.isPending} width="auto" radius="xl">
            <Switch
              aria-label="Email me the daily summary"
              size="lg"
              withThumbIndicator={false}
              classNames={classes}
              disabled={query.isPending}
              checked={update.isPending ? update.variables : query.data === true}
              onChange={(event) => {
                if (!update.isPending) update.mutate(event.currentTarget.checked);
              }}
            />
          </Skeleton>
        )
      }
    >
      {query.isLoadingError && <ErrorState error={query.error} onRetry={query.refetch} />}
    </SectionCard>
  );
}
