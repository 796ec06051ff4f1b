import { Button, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { StatusCounts } from '../../../api/types';
import { formatNumber } from '../../../lib/counts';
import { ReviewPhotosButton } from '../photos/ReviewPhotosButton';
import { ATTENTION_FILTERS, type AttentionFilter } from './attentionFilters';
import { parseSorting, type Sorting } from './sorting';
import classes from './Toolbar.module.css';
import { useTableView } from './useTableView';

function getInitialSorting(filter: AttentionFilter | undefined): Sorting {
  return parseSorting(filter === 'expiring_soon' ? 'expires_at' : null);
}

export function AttentionChips({ counts }: { counts?: StatusCounts['filters'] }): ReactNode {
  const [{ filters, sorting }, changeView] = useTableView();
  const options = ATTENTION_FILTERS.filter(
    ({ value }) => counts?.[value] || value === filters.filter,
  );
  const selectedOption = options.find(({ value }) => value === filters.filter);
  if (options.length === 0) return null;

  function toggleFilter(value: AttentionFilter): void {
    const filter = value === filters.filter ? undefined : value;
    const hasChosenSorting = sorting !== getInitialSorting(filters.filter);
    changeView({
      // A chip counts every status, so the status tab is reset.
      filters: { search: filters.search, filter },
      sorting: hasChosenSorting ? sorting : getInitialSorting(filter),
    });
  }

  return (
    <>
      <div role="group" aria-label="Needs attention" className={classes.chips}>
        {options.map(({ value, label, icon: Icon }) => (
          <Button
            key={value}
            variant={value === filters.filter ? 'filled' : 'default'}
            aria-pressed={value === filters.filter}
            classNames={{ root: classes.chip, label: classes.chipLabel }}
            onClick={() => toggleFilter(value)}
          >
            <Icon size={16} />
            {label} {counts && <b>{formatNumber(counts[value])}</b>}
          </Button>
        ))}
      </div>
      {selectedOption && (
        <Group gap="xs" justify="space-between">
          <Text size="xs" c="dimmed">
            {selectedOption.description}
          </Text>
          {filters.filter === 'photo_pending_review' && Boolean(counts?.photo_pending_review) && (
            <ReviewPhotosButton size="xs">Review photos</ReviewPhotosButton>
          )}
        </Group>
      )}
    </>
  );
}
