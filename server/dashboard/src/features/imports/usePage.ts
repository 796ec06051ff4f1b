import { useState, type ComponentProps } from 'react';
import type { Pager } from '../../components/Pager';

interface Page<Item> {
  pageItems: Item[];
  /** Null when every item fits on one page. */
  pagerProps: ComponentProps<typeof Pager> | null;
}

export function usePage<Item>(items: Item[], pageSize: number, onChange?: () => void): Page<Item> {
  const [chosenIndex, setChosenIndex] = useState(0);
  const lastIndex = Math.max(0, Math.ceil(items.length / pageSize) - 1);
  // `items` can shrink while a late page is open.
  const pageIndex = Math.min(chosenIndex, lastIndex);
  const offset = pageIndex * pageSize;
  const pageItems = items.slice(offset, offset + pageSize);

  function showPage(index: number): void {
    setChosenIndex(index);
    onChange?.();
  }

  if (lastIndex === 0) return { pageItems, pagerProps: null };
  return {
    pageItems,
    pagerProps: {
      offset,
      rowCount: pageItems.length,
      totalCount: items.length,
      onPrevious: pageIndex > 0 ? () => showPage(pageIndex - 1) : undefined,
      onNext: pageIndex < lastIndex ? () => showPage(pageIndex + 1) : undefined,
    },
  };
}
