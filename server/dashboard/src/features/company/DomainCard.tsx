import type { ReactNode } from 'react';
import { IoGlobeOutline, IoHelpCircle, IoShieldCheckmark } from 'react-icons/io5';
import type { Company } from '../../api/types';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { SectionCard } from '../../components/SectionCard';
import { DomainRecord } from './DomainRecord';

export function DomainCard({ company }: { company: Company }): ReactNode {
  const verifiedDomain = company.verified_domain;
  return (
    <SectionCard
      title="Website confirmation"
      description={
        verifiedDomain
          ? `People who check see that you control ${verifiedDomain}.`
          : 'Anyone can type a company’s name. Until you prove that the website is yours, people who check see a warning.'
      }
      aside={
        verifiedDomain ? (
          <Pill tone="success" icon={IoShieldCheckmark}>
            Confirmed
          </Pill>
        ) : (
          <Pill tone="warning" icon={IoHelpCircle}>
            Not confirmed
          </Pill>
        )
      }
    >
      {company.website ? (
        <DomainRecord company={company} />
      ) : (
        <Notice icon={IoGlobeOutline}>Add your website above and save it to start.</Notice>
      )}
    </SectionCard>
  );
}
