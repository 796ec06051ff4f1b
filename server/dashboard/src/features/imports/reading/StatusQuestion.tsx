import { Box, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { SectionCard } from '../../../components/SectionCard';
import { formatCount } from '../../../lib/counts';
import type { SettingsProps, StatusValue } from '../types';
import { formatColumns } from './columnNames';
import classes from './StatusQuestion.module.css';

const MEANINGS = [
  { value: 'current', label: 'Current' },
  { value: 'left', label: 'Has left' },
] as const;

function getKey({ column, value }: StatusValue): string {
  return `${column} ${value}`;
}

export function StatusQuestion({ review, settings, onChange }: SettingsProps): ReactNode {
  if (review.status_values.length === 0) return null;
  const decisions = new Map(settings.statusMeanings?.map((status) => [getKey(status), status]));

  function saveDecision(status: StatusValue): void {
    onChange({ statusMeanings: [...new Map(decisions).set(getKey(status), status).values()] });
  }

  return (
    <SectionCard title="Who still works here?" description="People who have left are skipped.">
      <div>
        {review.status_values.map((status) => {
          const { meaning } = decisions.get(getKey(status)) ?? status;
          const text = status.value || 'Empty';
          return (
            <div key={getKey(status)} className={classes.status}>
              <Box flex="1 1 8rem">
                <Text fw={600} lineClamp={2}>
                  {text}
                </Text>
                <Text size="xs" c={meaning === 'unknown' ? 'warning' : 'dimmed'}>
                  {formatColumns(review, [status.column])} · {formatCount(status.row_count, 'row')}
                  {meaning === 'unknown' && ' · Choose one'}
                </Text>
              </Box>
              <div role="radiogroup" aria-label={text} className={classes.meanings}>
                {MEANINGS.map(({ value, label }) => (
                  <label key={value} className={classes.meaning}>
                    <input
                      type="radio"
                      name={getKey(status)}
                      checked={meaning === value}
                      onChange={() => saveDecision({ ...status, meaning: value })}
                    />
                    {label}
                  </label>
                ))}
              </div>
            </div>
          );
        })}
      </div>
    </SectionCard>
  );
}
