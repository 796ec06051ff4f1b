import { ActionIcon, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoChevronBack, IoChevronForward } from 'react-icons/io5';
import { formatNumber } from '../lib/counts';
import classes from './Pager.module.css';

interface PagerProps {
  /** The number of rows before this page. */
  offset: number;
  rowCount: number;
  totalCount: number | undefined;
  /** Undefined on the first page. */
  onPrevious: (() => void) | undefined;
  /** Undefined on the last page. */
  onNext: (() => void) | undefined;
}

export function Pager({
  offset,
  rowCount,
  totalCount = 0,
  onPrevious,
  onNext,
}: PagerProps): ReactNode {
  const lastRowNumber = offset + rowCount;
  // `totalCount` can be older than the rows, so it is shown only where it agrees with them.
  const shownTotal = onNext ? totalCount : lastRowNumber;
  return (
    <nav aria-label="Pages" className={classes.pager}>
      <Text c="dimmed" flex={1} aria-live="polite">
        {formatNumber(offset + 1)}–{formatNumber(lastRowNumber)}
        {shownTotal >= lastRowNumber && ` of ${formatNumber(shownTotal)}`}
      </Text>
      <ActionIcon aria-label="Previous page" disabled={!onPrevious} onClick={onPrevious}>
        <IoChevronBack />
      </ActionIcon>
      <ActionIcon aria-label="Next page" disabled={!onNext} onClick={onNext}>
        <IoChevronForward />
      </ActionIcon>
    </nav>
  );
}
