import { Skeleton, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { queryKeys } from '../../api/queryClient';
import type { Company } from '../../api/types';
import { CopyField } from '../../components/CopyField';
import { ErrorState } from '../../components/ErrorState';
import { StepList } from '../../components/StepList';
import { fetchDomain } from './companyService';
import { DomainCheck } from './DomainCheck';

export function DomainRecord({ company }: { company: Company }): ReactNode {
  const {
    data: record,
    error,
    refetch,
  } = useQuery({ queryKey: [...queryKeys.domain, company.website], queryFn: fetchDomain });
  if (!record?.record_name || !record.record_value) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton height={200} />;
  }

  const recordFields = (
    <Stack gap="sm" c="var(--color-text)">
      <CopyField label="Record name" value={record.record_name} />
      <CopyField label="Record value" value={record.record_value} />
    </Stack>
  );

  if (company.verified_domain) {
    return (
      <>
        {recordFields}
        <Text size="xs" c="dimmed">
          Keep this TXT record. We look for it every day, and the confirmation ends if it’s gone.
        </Text>
      </>
    );
  }
  return (
    <StepList
      steps={[
        {
          title: `Open the DNS settings for ${record.domain}`,
          content:
            'They’re usually where you bought the domain. Or send these steps to whoever runs your website.',
        },
        {
          title: 'Add a TXT record',
          content: (
            <Stack gap="sm">
              If your provider adds your domain to the name by itself, leave that part out.
              {recordFields}
            </Stack>
          ),
        },
        { title: 'Check the record', content: <DomainCheck key={record.domain} /> },
      ]}
    />
  );
}
