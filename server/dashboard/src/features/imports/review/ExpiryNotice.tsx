import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCalendarOutline } from 'react-icons/io5';
import { Notice } from '../../../components/Notice';
import type { ImportPreview } from '../importService';
import { DATE_ORDER_LABELS } from './dateOrders';

interface ExpiryNoticeProps {
  preview: ImportPreview;
  onChangeDateOrder: () => void;
}

export function ExpiryNotice({ preview, onChangeDateOrder }: ExpiryNoticeProps): ReactNode {
  if (!preview.has_expiry_column) {
    return (
      <Notice icon={IoCalendarOutline}>
        We found no expiry column, so these authorizations will have no end date. If your file has
        one, name it “Expires”.
      </Notice>
    );
  }
  if (!preview.dateOrder) return null;
  return (
    <Notice icon={IoCalendarOutline}>
      Dates are read {DATE_ORDER_LABELS[preview.dateOrder].toLowerCase()}.{' '}
      <Anchor component="button" underline="always" onClick={onChangeDateOrder}>
        Change the order
      </Anchor>
    </Notice>
  );
}
