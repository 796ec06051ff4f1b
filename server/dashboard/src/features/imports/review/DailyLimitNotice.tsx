import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoTimeOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { Notice } from '../../../components/Notice';
import { useCompany } from '../../../hooks/useCompany';
import { formatCount, formatNumber } from '../../../lib/counts';

interface DailyLimitNoticeProps {
  limit: number;
  remaining: number;
  excessCount: number;
}

export function DailyLimitNotice({
  limit,
  remaining,
  excessCount,
}: DailyLimitNoticeProps): ReactNode {
  const company = useCompany();
  return (
    <Notice tone="warning" icon={IoTimeOutline}>
      <Text fw={600}>
        You can send {formatCount(limit, 'email')} a day and have {formatNumber(remaining)} left
      </Text>
      <Text mt={2}>
        Import this file again tomorrow for the {formatCount(excessCount, 'row')} over the limit.
        Nobody gets the same authorization twice.{' '}
        {!company.verified_domain && (
          <Anchor component={Link} to="/company" c="inherit" underline="always">
            Confirm your website for a higher limit
          </Anchor>
        )}
      </Text>
    </Notice>
  );
}
