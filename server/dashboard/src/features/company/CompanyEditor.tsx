import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { getWebsiteDomain } from '../../../../shared/website';
import type { Company } from '../../api/types';
import { ResultPreview } from '../../components/preview/ResultPreview';
import { SectionCard } from '../../components/SectionCard';
import { UnsavedChangesDialog } from '../../components/UnsavedChangesDialog';
import classes from './CompanyEditor.module.css';
import { CompanyForm } from './CompanyForm';
import { DomainWarningDialog } from './DomainWarningDialog';
import { LogoField } from './LogoField';
import { useCompanyForm } from './useCompanyForm';

interface CompanyEditorProps {
  /** Null while the company is being created. */
  company: Company | null;
  /** Further cards, below the form. */
  children?: ReactNode;
}

export function CompanyEditor({ company, children }: CompanyEditorProps): ReactNode {
  const state = useCompanyForm(company);
  const { form } = state;
  const domain = getWebsiteDomain(form.values.website);

  return (
    <div className={classes.editor}>
      <SectionCard title="Details">
        {company && <LogoField company={company} />}
        <CompanyForm state={state} company={company} />
      </SectionCard>
      <figure className={classes.preview}>
        <figcaption>What people see when they check</figcaption>
        <ResultPreview
          company={{
            name: form.values.name.trim(),
            description: form.values.description.trim(),
            logoUrl: company?.logo_url ?? null,
            domain,
            isConfirmed: domain !== null && domain === company?.verified_domain,
          }}
        />
      </figure>
      <Stack gap="1.25rem">{children}</Stack>
      <DomainWarningDialog
        isOpen={state.isDomainWarningOpen}
        onConfirm={state.submission.submit}
        onClose={state.closeDomainWarning}
      />
      <UnsavedChangesDialog
        hasChanges={state.hasChanges}
        title="Leave without saving?"
        stayLabel="Keep editing"
      >
        The company details that you entered haven’t been saved.
      </UnsavedChangesDialog>
    </div>
  );
}
