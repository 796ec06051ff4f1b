import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import type { EffectiveStatus } from '../../../api/types';
import { Card } from '../../../components/Card';
import { CountTabs } from '../../../components/CountTabs';
import { ExportButton } from '../../export/ExportButton';
import { useStatusCounts } from '../queries';
import { STATUS_STYLES, STATUSES } from '../statuses';
import { useFilters } from '../useFilters';
import { AuthorizationList } from './AuthorizationList';
import { FirstIssuePrompt } from './FirstIssuePrompt';
import { SearchField } from './SearchField';
import { usePagedAuthorizations } from './usePagedAuthorizations';

export function AuthorizationsCard({ onIssue }: { onIssue: () => void }): ReactNode {
  const [filters, setFilters] = useFilters();
  const countsQuery = useStatusCounts(filters.search);
  const paging = usePagedAuthorizations(filters);
  const counts = countsQuery.data;

  if (counts?.total === 0 && !filters.search && !countsQuery.isPlaceholderData) {
    return <FirstIssuePrompt onIssue={onIssue} />;
  }
  return (
    <Card p={0}>
      <CountTabs<EffectiveStatus | 'all'>
        label="Status"
        tabs={[
          { value: 'all', label: 'All', count: counts?.total },
          ...STATUSES.map((value) => ({
            value,
            label: STATUS_STYLES[value].label,
            count: counts?.[value],
          })),
        ]}
        value={filters.status ?? 'all'}
        onChange={(tab) => setFilters({ ...filters, status: tab === 'all' ? undefined : tab })}
      >
        <Group p="md" gap="xs" wrap="nowrap">
          <SearchField
            value={filters.search ?? ''}
            onChange={(search) => setFilters({ ...filters, search })}
          />
          <ExportButton filters={filters} isDisabled={counts?.[filters.status ?? 'total'] === 0} />
        </Group>
        <AuthorizationList paging={paging} counts={counts} />
      </CountTabs>
    </Card>
  );
}
