import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoBan } from 'react-icons/io5';
import type { Company } from '../api/types';
import { Banner } from './Banner';

export function SuspensionBanner({ company }: { company: Company | null }): ReactNode {
  if (!company?.suspension) return null;
  const { reason, support_email } = company.suspension;
  return (
    <Banner tone="danger" icon={IoBan}>
      <Text fw={600}>
        Sentby has suspended this company: <bdi>{reason}</bdi>
      </Text>
      <Text mt={2}>
        Its cards don’t work, and nothing has been deleted. You can still revoke, but you can’t
        issue, edit or remove the company. If this is a mistake, write to{' '}
        <Anchor href={`mailto:${support_email}`} c="inherit" underline="always">
          {support_email}
        </Anchor>
        .
      </Text>
    </Banner>
  );
}
