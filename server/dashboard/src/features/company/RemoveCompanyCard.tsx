import type { ReactNode } from 'react';
import { IoTrashOutline } from 'react-icons/io5';
import type { Company } from '../../api/types';
import { ConfirmButton } from '../../components/ConfirmButton';
import { SectionCard } from '../../components/SectionCard';
import { showSuccessToast } from '../../lib/toasts';
import { removeCompany } from './companyService';

export function RemoveCompanyCard({ company }: { company: Company }): ReactNode {
  return (
    <SectionCard
      title="Remove company"
      description="Erases the profile and every authorization."
      aside={
        <ConfirmButton
          label="Remove company"
          title="Remove this company?"
          icon={IoTrashOutline}
          phrase={company.name}
          onConfirm={() => removeCompany().then(() => showSuccessToast('Company removed'))}
        >
          Every authorization and its history is erased, so your people’s cards stop working. All
          admins lose access. This can’t be undone.
        </ConfirmButton>
      }
    />
  );
}
