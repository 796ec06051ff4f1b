import type { ReactNode } from 'react';
import { IoTrashOutline } from 'react-icons/io5';
import { ConfirmButton } from '../../components/ConfirmButton';
import { SectionCard } from '../../components/SectionCard';
import { useOptionalCompany } from '../../hooks/useCompany';
import { showSuccessToast } from '../../lib/toasts';
import { deleteAccount } from '../auth/authService';

export function DeleteAccountCard(): ReactNode {
  const company = useOptionalCompany();
  return (
    <SectionCard
      title="Delete account"
      description={
        company && !company.suspension
          ? 'If you’re the company’s only admin, add another admin or remove the company first.'
          : 'Erases your profile and photo.'
      }
      aside={
        <ConfirmButton
          label="Delete account"
          title="Delete your account?"
          icon={IoTrashOutline}
          phrase="DELETE"
          onConfirm={() =>
            deleteAccount().then(() => showSuccessToast('Your account has been deleted'))
          }
        >
          Your profile and photo are erased, and any authorizations issued to you are revoked. Those
          you issued to others stay as they are. This can’t be undone.
        </ConfirmButton>
      }
    />
  );
}
