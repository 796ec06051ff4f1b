import { Group, Stack } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import type { ReactNode } from 'react';
import type { EffectiveStatus } from '../../../api/types';
import { Card } from '../../../components/Card';
import { CountTabs } from '../../../components/CountTabs';
import { useLoadError } from '../../../hooks/useLoadError';
import { ExportButton } from '../../export/ExportButton';
import { LIST_ELEMENT_ID } from '../focus';
import { useStatusCounts } from '../queries';
import { SelectAllButton } from '../selection/SelectAllButton';
import { SelectionBar } from '../selection/SelectionBar';
import { useSelection } from '../selection/useSelection';
import { STATUS_STYLES, STATUSES } from '../statuses';
import { AttentionChips } from './AttentionChips';
import { AuthorizationList } from './AuthorizationList';
import classes from './AuthorizationTable.module.css';
import { FirstIssuePrompt } from './FirstIssuePrompt';
import { SearchField } from './SearchField';
import { SortMenu } from './SortMenu';
import { usePagedAuthorizations } from './usePagedAuthorizations';
import { useTableView } from './useTableView';

export function AuthorizationsCard(): ReactNode {
  const [{ filters }, changeView] = useTableView();
  const selection = useSelection();
  const countsQuery = useStatusCounts(filters);
  const countsError = useLoadError(countsQuery);
  const counts = countsError ? undefined : countsQuery.data;
  const totalCount = counts?.[filters.status ?? 'total'];
  const paging = usePagedAuthorizations(totalCount);
  const rows = paging.query.data?.items;

  // The counts are polled less often than the rows, and must not contradict them.
  useDidUpdate(() => void countsQuery.refetch({ cancelRefetch: false }), [rows]);

  if (counts?.total === 0 && !filters.search && !filters.filter && !countsQuery.isPlaceholderData) {
    return <FirstIssuePrompt />;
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
        onChange={(tab) =>
          changeView({ filters: { ...filters, status: tab === 'all' ? undefined : tab } })
        }
      >
        <Stack p="md" gap="sm">
          <Group gap="xs" wrap="nowrap">
            <SearchField
              value={filters.search ?? ''}
              onChange={(search) =>
                changeView({ filters: { ...filters, search } }, { replace: true })
              }
            />
            <SortMenu />
            <ExportButton filters={filters} isDisabled={totalCount === 0} />
          </Group>
          <AttentionChips counts={counts?.filters} />
        </Stack>
        <div
          id={LIST_ELEMENT_ID}
          role="group"
          aria-label="Results"
          tabIndex={-1}
          className={classes.list}
        >
          <SelectionBar selection={selection}>
            {counts && (
              <SelectAllButton
                key={JSON.stringify(filters)}
                selection={selection}
                filters={filters}
                counts={counts}
                visibleRows={rows ?? []}
              />
            )}
          </SelectionBar>
          <AuthorizationList paging={paging} selection={selection} totalCount={totalCount} />
        </div>
      </CountTabs>
    </Card>
  );
}
