import type { ReactNode } from 'react';
import { IoEyeOffOutline } from 'react-icons/io5';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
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
      {company.suspension ? (
        <Card>
          <EmptyState
            icon={IoEyeOffOutline}
            title="This profile is hidden"
            description="While the company is suspended, nobody sees its profile and you can’t change it."
          />
        </Card>
      ) : (
        <CompanyEditor company={company}>
          <DomainCard company={company} />
          <CustomersCard company={company} />
          <RemoveCompanyCard company={company} />
        </CompanyEditor>
      )}
    </Page>
  );
}
