import type { ReactNode } from 'react';
import { SectionCard } from '../../../components/SectionCard';
import type { SettingsProps } from '../types';
import { Choices } from './Choices';
import { DATE_ORDERS, formatReading } from './dateOrders';

export function DateOrderQuestion({ review, settings, onChange }: SettingsProps): ReactNode {
  if (!review.date_evidence || review.date_evidence.is_conclusive) return null;

  const { example, deciding_row } = review.date_evidence;
  const usedOrder = DATE_ORDERS.find(({ value }) => value === review.date_order);
  const reason = deciding_row
    ? `Only row ${deciding_row.row_number} (${deciding_row.text}) shows the order, and it could be a typo.`
    : 'Your file doesn’t show which order its dates use.';
  return (
    <SectionCard
      title={`Which date is ${example.text}?`}
      description={`${reason} The review reads every date ${usedOrder?.label.toLowerCase()}.`}
    >
      <Choices
        label="Date order"
        choices={DATE_ORDERS.map(({ value, label }) => ({
          value,
          label: formatReading(example[value]),
          note: label,
        }))}
        value={settings.dateOrder}
        onChange={(dateOrder) => onChange({ dateOrder })}
      />
    </SectionCard>
  );
}
