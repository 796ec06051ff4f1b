import { ActionIcon, Box, Button, Text } from '@mantine/core';
import { useRef, useState, type ReactNode } from 'react';
import { IoClose } from 'react-icons/io5';
import { formatNumber } from '../../../lib/counts';
import { formatDate } from '../../../lib/dates';
import { StatusPill } from '../StatusPill';
import type { BulkTarget } from './bulkService';
import classes from './TargetList.module.css';

const ROW_COUNT_INCREMENT = 100;

interface TargetListProps {
  label: string;
  targets: BulkTarget[];
  /** Omits the status and expiry, which may have changed since `targets` were selected. */
  isStale?: boolean;
  onRemove?: (target: BulkTarget) => void;
}

function describeEnd({ expires_at }: BulkTarget): string {
  return expires_at ? `until ${formatDate(expires_at)}` : 'no end date';
}

export function TargetList({
  label,
  targets,
  isStale = false,
  onRemove,
}: TargetListProps): ReactNode {
  const viewportRef = useRef<HTMLDivElement>(null);
  const [rowCount, setRowCount] = useState(ROW_COUNT_INCREMENT);

  function removeTarget(target: BulkTarget): void {
    viewportRef.current?.focus();
    onRemove?.(target);
  }

  return (
    <div
      ref={viewportRef}
      role="group"
      aria-label={label}
      tabIndex={0}
      data-tall={onRemove && true}
      className={classes.viewport}
    >
      <ul className={classes.list}>
        {targets.slice(0, rowCount).map((target) => (
          <li key={target.id}>
            <Box flex={1} miw={0}>
              <Text fw={600}>{target.rep_name}</Text>
              <Text size="xs" c="dimmed">
                <bdi>{target.role}</bdi>
                {!isStale && ` · ${describeEnd(target)}`}
              </Text>
            </Box>
            {!isStale && <StatusPill status={target.effective_status} />}
            {onRemove && (
              <ActionIcon
                aria-label={`Remove ${target.rep_name}, ${target.role}`}
                mr={-10}
                onClick={() => removeTarget(target)}
              >
                <IoClose size={18} />
              </ActionIcon>
            )}
          </li>
        ))}
      </ul>
      {targets.length > rowCount && (
        <Button
          variant="light"
          radius={0}
          fullWidth
          onClick={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        >
          Show more ({formatNumber(targets.length - rowCount)} left)
        </Button>
      )}
    </div>
  );
}
