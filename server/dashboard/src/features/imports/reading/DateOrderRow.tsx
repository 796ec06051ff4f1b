import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { SettingsProps } from '../types';
import { DATE_ORDERS, formatReading } from './dateOrders';
import { OptionSelect } from './OptionSelect';

/** States an order that the file proves. DateOrderQuestion asks for any other. */
export function DateOrderRow({ review, settings, onChange }: SettingsProps): ReactNode {
  if (!review.date_evidence?.is_conclusive) return null;
  const { example } = review.date_evidence;
  return (
    <tr>
      <th scope="row">Date order</th>
      <td>
        <OptionSelect
          aria-label="Date order"
          data={DATE_ORDERS}
          value={settings.dateOrder ?? review.date_order}
          onChange={(event) =>
            onChange({ dateOrder: DATE_ORDERS[event.currentTarget.selectedIndex]?.value })
          }
        />
      </td>
      <td>
        <Text c="dimmed">
          {example.text}: {formatReading(example[review.date_order])}
        </Text>
      </td>
    </tr>
  );
}
