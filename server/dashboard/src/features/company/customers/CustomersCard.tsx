import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoShieldCheckmarkOutline } from 'react-icons/io5';
import type { Company } from '../../../api/types';
import { CopyField } from '../../../components/CopyField';
import { Notice } from '../../../components/Notice';
import { SectionCard } from '../../../components/SectionCard';
import { getCheckLink } from './checkLink';
import { CustomerMaterials } from './CustomerMaterials';

export function CustomersCard({ company }: { company: Company }): ReactNode {
  const link = getCheckLink(company);
  return (
    <SectionCard
      title="Tell your customers"
      description="A forged card can show any address, so customers should get the real one from you: on your bills, letters and website. They need no app."
    >
      {link ? (
        <CustomerMaterials company={company} link={link} />
      ) : (
        <>
          <Notice icon={IoShieldCheckmarkOutline}>
            <Text fw={600}>Confirm your website to get your own page</Text>
            <Text>
              It shows your name and logo, and turns green only for your people. It comes with a QR
              code, wording for your letters and a leaflet to print.
            </Text>
          </Notice>
          <CopyField label="Check link" value={`${location.origin}/check`} />
          <Text size="xs" c="dimmed">
            Until then, share this general page. It checks the cards of every company on Sentby.
          </Text>
        </>
      )}
    </SectionCard>
  );
}
