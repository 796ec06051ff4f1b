import { Button, Group, Stack, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoBusinessOutline, IoGlobeOutline } from 'react-icons/io5';
import { getWebsiteDomain } from '../../../../shared/website';
import { CountedTextarea } from '../../components/CountedTextarea';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import type { Company } from '../../api/types';
import { MAX_DESCRIPTION_LENGTH } from '../../lib/fieldMessages';
import type { CompanyFormState } from './useCompanyForm';

export function CompanyForm({
  form,
  submission,
  company,
}: CompanyFormState & { company: Company | null }): ReactNode {
  const verifiedDomain = company?.verified_domain;
  return (
    <form onSubmit={submission.submit}>
      <Stack>
        <TextInput
          label="Company name"
          autoComplete="organization"
          leftSection={<IoBusinessOutline />}
          {...form.getInputProps('name')}
        />
        <TextInput
          label="Website (optional)"
          placeholder="company.com"
          inputMode="url"
          autoComplete="url"
          autoCapitalize="none"
          spellCheck={false}
          leftSection={<IoGlobeOutline />}
          {...form.getInputProps('website')}
        />
        {verifiedDomain && verifiedDomain !== getWebsiteDomain(form.values.website) && (
          <Notice tone="warning" role="status">
            Saving removes the confirmation of {verifiedDomain}. A new website has to be confirmed
            again.
          </Notice>
        )}
        <CountedTextarea
          label="Description (optional)"
          description="What you do, in a sentence or two."
          characterLimit={MAX_DESCRIPTION_LENGTH}
          {...form.getInputProps('description')}
        />
        <ErrorNotice error={submission.error} />
        <Group justify="flex-end" gap="xs">
          {company && form.isDirty() && (
            <Button variant="default" onClick={form.reset}>
              Discard
            </Button>
          )}
          <Button type="submit" loading={submission.isPending}>
            {company ? 'Save changes' : 'Create company'}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
