import type { ReactNode } from 'react';
import { CopyField } from '../../components/CopyField';
import { Page } from '../../components/Page';
import { SectionCard } from '../../components/SectionCard';
import { useCompany } from '../../hooks/useCompany';
import { CompanyEditor } from './CompanyEditor';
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
        <DomainCard company={company} />
        <SectionCard
          title="Tell customers where to check"
          description="Put this link on your own website and in appointment messages. It works without the app. A forged card can print any address, so customers should get this one from you."
        >
          <CopyField label="Check link" value={`${location.origin}/check`} />
        </SectionCard>
        <RemoveCompanyCard company={company} />
      </CompanyEditor>
    </Page>
  );
}
