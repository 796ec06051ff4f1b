import type { ReactNode } from 'react';
import { Page } from '../../components/Page';
import { useCompany } from '../../hooks/useCompany';
import { CompanyEditor } from './CompanyEditor';
import { CustomersCard } from './customers/CustomersCard';
import { DomainCard } from './DomainCard';
import { RemoveCompanyCard } from './RemoveCompanyCard';

export function CompanyPage(): ReactNode {
  const company = useCompany();
  return (
    <Page
      title="Company profile"
      subtitle="Shown to everyone who checks one of your people"
      width="medium"
    >
      <CompanyEditor company={company}>
        {!company.suspension && (
          <>
            <DomainCard company={company} />
            <CustomersCard company={company} />
            <RemoveCompanyCard company={company} />
          </>
        )}
      </CompanyEditor>
    </Page>
  );
}
