import { Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { ImportRow } from '../../../api/types';
import { Pill } from '../../../components/Pill';
import { formatDate, formatDateTime } from '../../../lib/dates';
import { toExpiryValue } from '../../authorizations/expiry/expiry';
import { listReasons } from './rowMessages';
import { ROW_STATUS_STYLES } from './rowStatuses';
import classes from './RowTable.module.css';

interface StaffRowProps {
  row: ImportRow;
  includesRevoked: boolean;
}

function formatExpiry({ expires_at, expiry_text, field_errors }: ImportRow): string {
  if (!expires_at) return field_errors.expires_at ? expiry_text : 'No end date';
  return toExpiryValue(expires_at).time ? formatDateTime(expires_at) : formatDate(expires_at);
}

export function StaffRow({ row, includesRevoked }: StaffRowProps): ReactNode {
  const { label, tone, icon } = ROW_STATUS_STYLES[row.row_status];
  const isIncluded = includesRevoked && row.row_status === 'previously_revoked';
  const notes = isIncluded ? ['Included. They’ll get a new authorization.'] : listReasons(row);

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
          {formatExpiry(row)}
        </Text>
      </td>
      <td className={classes.statusColumn}>
        <Stack gap={2} align="flex-start">
          <Pill tone={tone} icon={icon}>
            {label}
          </Pill>
          {notes.map((note) => (
            <Text key={note} size="xs" c="dimmed">
              {note}
            </Text>
          ))}
        </Stack>
      </td>
    </tr>
  );
}
