import { Checkbox, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoChevronDown } from 'react-icons/io5';
import { Pager } from '../../../components/Pager';
import { formatNumber } from '../../../lib/counts';
import { usePage } from '../usePage';
import classes from './ComparisonCard.module.css';

const PAGE_SIZE = 5;

export interface ListedPerson {
  id: string;
  name: string;
  /** Called only for the visible page, since formatting thousands of dates is slow. */
  listDetails: () => string[];
}

interface ComparisonGroupProps {
  title: string;
  icon: IconType;
  people: ListedPerson[];
  /** A set from `useSet`. */
  selectedIds: Set<string>;
  isInitiallyOpen?: boolean;
  children?: ReactNode;
}

export function ComparisonGroup({
  title,
  icon: Icon,
  people,
  selectedIds,
  isInitiallyOpen = false,
  children,
}: ComparisonGroupProps): ReactNode {
  const { pageItems, pagerProps } = usePage(people, PAGE_SIZE);
  if (people.length === 0) return null;

  function setSelected(changedPeople: ListedPerson[], isSelected: boolean): void {
    for (const { id } of changedPeople) {
      if (isSelected) selectedIds.add(id);
      else selectedIds.delete(id);
    }
  }

  return (
    <details open={isInitiallyOpen} aria-label={title} className={classes.group}>
      <summary className={classes.line}>
        <Icon size={20} />
        {title}
        <IoChevronDown size={16} className={classes.chevron} />
      </summary>
      <div className={classes.people}>
        {people.length > 2 && (
          <Checkbox
            className={classes.person}
            label={`Select all ${formatNumber(people.length)}`}
            checked={people.every(({ id }) => selectedIds.has(id))}
            onChange={(event) => setSelected(people, event.currentTarget.checked)}
          />
        )}
        {pageItems.map((person) => (
          <Checkbox
            key={person.id}
            className={classes.person}
            label={
              <>
                <Text span display="block" fw={600}>
                  {person.name}
                </Text>
                {person.listDetails().map((detail) => (
                  <Text key={detail} span display="block" size="xs" c="dimmed">
                    {detail}
                  </Text>
                ))}
              </>
            }
            checked={selectedIds.has(person.id)}
            onChange={(event) => setSelected([person], event.currentTarget.checked)}
          />
        ))}
        {pagerProps && <Pager {...pagerProps} />}
      </div>
      {children}
    </details>
  );
}
