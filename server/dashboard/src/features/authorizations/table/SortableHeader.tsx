import { UnstyledButton } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoArrowDown, IoArrowUp, IoSwapVertical } from 'react-icons/io5';
import classes from './AuthorizationTable.module.css';
import { parseSorting, type SortField } from './sorting';
import { useTableView } from './useTableView';

const ORDERS = {
  asc: { ariaSort: 'ascending', icon: IoArrowUp, reverse: 'desc' },
  desc: { ariaSort: 'descending', icon: IoArrowDown, reverse: 'asc' },
} as const;

interface SortableHeaderProps {
  field: SortField;
  className?: string;
  children: string;
}

export function SortableHeader({ field, className, children }: SortableHeaderProps): ReactNode {
  const [{ sorting }, changeView] = useTableView();
  const order = sorting.sort === field ? ORDERS[sorting.order] : undefined;
  const Icon = order?.icon ?? IoSwapVertical;
  return (
    <th aria-sort={order?.ariaSort} className={className}>
      <UnstyledButton
        className={classes.sortButton}
        onClick={() => changeView({ sorting: parseSorting(field, order?.reverse) })}
      >
        {children}
        <Icon size={12} />
      </UnstyledButton>
    </th>
  );
}
