import { Button, Group, Stack, TextInput } from '@mantine/core';
import { useEffect, useRef, type ReactNode } from 'react';
import { IoBusinessOutline, IoGlobeOutline } from 'react-icons/io5';
import { getWebsiteDomain } from '../../../../shared/website';
import { CountedTextarea } from '../../components/CountedTextarea';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import type { Company } from '../../api/types';
import { MAX_DESCRIPTION_LENGTH } from '../../lib/fieldMessages';
import classes from './CompanyForm.module.css';
import { ConflictNotice } from './ConflictNotice';
import type { CompanyFormState } from './useCompanyForm';

interface CompanyFormProps {
  state: CompanyFormState;
  company: Company | null;
}

export function CompanyForm({ state, company }: CompanyFormProps): ReactNode {
  const { form, submission, hasChanges, discardChanges, conflict } = state;
  const verifiedDomain = company?.verified_domain;
  // Creating a company leaves this page, so text typed meanwhile would be lost.
  const isReadOnly = !company && submission.isPending;

  // Enter in the first field submits too, and a failure appears above the buttons.
  const actionsRef = useRef<HTMLDivElement>(null);
  const failure = conflict ?? submission.error;
  useEffect(() => {
    if (failure) actionsRef.current?.scrollIntoView({ block: 'nearest' });
  }, [failure]);

  return (
    <form onSubmit={submission.submit}>
      <Stack>
        <TextInput
          label="Company name"
          autoComplete="organization"
          leftSection={<IoBusinessOutline />}
          readOnly={isReadOnly}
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
          readOnly={isReadOnly}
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
          readOnly={isReadOnly}
          {...form.getInputProps('description')}
        />
        {conflict && <ConflictNotice conflict={conflict} />}
        <ErrorNotice error={submission.error} />
        <Group ref={actionsRef} justify="flex-end" gap="xs" className={classes.actions}>
          {company && hasChanges && (
            <Button variant="default" disabled={submission.isPending} onClick={discardChanges}>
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
