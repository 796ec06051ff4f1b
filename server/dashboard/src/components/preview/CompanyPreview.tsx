import { Divider, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { RESULT_LABELS } from '../../../../shared/resultWording';
import { formatDate } from '../../lib/dates';
import { Card } from '../Card';
import { CompanyLogo } from '../CompanyLogo';
import { DomainBadge } from '../DomainBadge';
import { FactList } from '../FactList';

export interface PreviewedCompany {
  name: string;
  logoUrl: string | null;
  description: string;
  domain: string | null;
  isConfirmed: boolean;
}

export function CompanyPreview({ company }: { company: PreviewedCompany }): ReactNode {
  const { logoUrl, description, domain, isConfirmed } = company;
  const name = company.name || 'Your company';
  return (
    <Card p="sm">
      <Stack gap="sm">
        <Group wrap="nowrap" gap="sm" align="flex-start">
          <CompanyLogo name={name} logoUrl={logoUrl} size={44} />
          <div>
            <Text size="md" fw={600}>
              {name}
            </Text>
            <DomainBadge domain={domain} isConfirmed={isConfirmed} />
          </div>
        </Group>
        {description && (
          <Text c="dimmed" dir="auto" style={{ whiteSpace: 'pre-line' }}>
            {description}
          </Text>
        )}
        <Divider />
        <FactList
          facts={{ Issued: formatDate(new Date().toISOString()), Expires: RESULT_LABELS.noExpiry }}
        />
      </Stack>
    </Card>
  );
}
