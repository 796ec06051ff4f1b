import { Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Pill } from '../../../components/Pill';
import type { ReviewRow } from './reviewRows';
import { formatExpiry, listReasons } from './rowMessages';
import { ROW_STATUS_STYLES } from './rowStatuses';
import classes from './RowTable.module.css';

interface StaffRowProps {
  row: ReviewRow;
  action: ReactNode;
}

export function StaffRow({ row, action }: StaffRowProps): ReactNode {
  const { label, tone, icon } = ROW_STATUS_STYLES[row.status];

  function getErrorColor(field: string): string | undefined {
    return row.field_errors[field] && 'danger';
  }

  return (
    <tr>
      <td className={classes.numberColumn}>{row.row_number}</td>
      <td className={classes.nameColumn}>
        <Text fw={600} lineClamp={4} c={getErrorColor('rep_name')}>
          {row.rep_name || 'No name'}
        </Text>
        <Text size="xs" lineClamp={2} c={getErrorColor('rep_email') ?? 'dimmed'}>
          {row.rep_email || 'No email'}
        </Text>
      </td>
      <td className={classes.roleColumn}>
        <Text lineClamp={4} c={getErrorColor('role')}>
          {row.role || 'No role'}
        </Text>
      </td>
      <td className={classes.expiresColumn}>
        <Text lineClamp={3} c={getErrorColor('expires_at') ?? 'dimmed'}>
          {row.field_errors.expires_at === 'invalid'
            ? row.expiry_text
            : formatExpiry(row.expires_at)}
        </Text>
      </td>
      <td className={classes.statusColumn}>
        <Stack gap={2} align="flex-start">
          <Pill tone={tone} icon={icon}>
            {label}
          </Pill>
          {listReasons(row).map((note) => (
            <Text key={note} size="xs" c="dimmed">
              {note}
            </Text>
          ))}
          {action}
        </Stack>
      </td>
    </tr>
  );
}
