import type { ReactNode } from 'react';
import { IoTrashOutline } from 'react-icons/io5';
import { hasErrorCode } from '../../api/apiError';
import { invalidateCompany } from '../../api/queryClient';
import type { Company } from '../../api/types';
import { ConfirmButton } from '../../components/ConfirmButton';
import { SectionCard } from '../../components/SectionCard';
import { showSuccessToast, showWarningToast } from '../../lib/toasts';
import { removeCompany } from './companyService';

async function removeIfUnchanged(company: Company): Promise<void> {
  try {
    await removeCompany(company.version);
    showSuccessToast('Company removed');
  } catch (error) {
    if (!hasErrorCode(error, 'version_conflict')) throw error;
    showWarningToast(
      'Nothing was removed. Your company has changed since you opened this page, so check it first.',
    );
    await invalidateCompany();
  }
}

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
          onConfirm={() => removeIfUnchanged(company)}
        >
          Every authorization and its history is erased, so your people’s cards stop working. All
          admins lose access. This can’t be undone.
        </ConfirmButton>
      }
    />
  );
}
