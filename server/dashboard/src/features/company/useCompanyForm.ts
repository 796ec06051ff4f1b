import { useForm, type UseFormReturnType } from '@mantine/form';
import { useDidUpdate } from '@mantine/hooks';
import { useState } from 'react';
import { getWebsiteDomain } from '../../../../shared/website';
import { hasErrorCode } from '../../api/apiError';
import { setCompany } from '../../api/queryClient';
import type { Company } from '../../api/types';
import { fetchCompany } from '../../hooks/useCompany';
import { useFormSubmission, type FormSubmission } from '../../hooks/useFormSubmission';
import { validateRequired } from '../../lib/fieldMessages';
import { showSuccessToast, showWarningToast } from '../../lib/toasts';
import { saveCompany } from './companyService';
import { findChangedFields, toCompanyValues, type CompanyValues } from './companyValues';

/** The company that a rejected save was based on, and the one that the server has. */
export interface VersionConflict {
  expected: Company | null;
  actual: Company;
}

export interface CompanyFormState {
  form: UseFormReturnType<CompanyValues>;
  submission: FormSubmission;
  hasChanges: boolean;
  discardChanges: () => void;
  conflict: VersionConflict | null;
  /** While this is true, submitting saves although that removes the domain's confirmation. */
  isDomainWarningOpen: boolean;
  closeDomainWarning: () => void;
}

export function useCompanyForm(company: Company | null): CompanyFormState {
  // The version that the user is editing. `company` can be newer.
  const [baseCompany, setBaseCompany] = useState(company);
  const [conflict, setConflict] = useState<VersionConflict | null>(null);
  const [isDomainWarningOpen, setIsDomainWarningOpen] = useState(false);
  const baseValues = toCompanyValues(baseCompany);
  const form = useForm({ initialValues: baseValues, validate: { name: validateRequired } });
  const hasChanges = findChangedFields(baseValues, form.values).length > 0;

  /** Shows `nextCompany`, except in the fields that the user has edited since `uneditedValues`. */
  function rebaseForm(nextCompany: Company | null, uneditedValues: CompanyValues): void {
    const values = form.getValues();
    const nextValues = toCompanyValues(nextCompany);
    for (const field of findChangedFields(uneditedValues, values)) {
      nextValues[field] = values[field];
    }
    form.setValues(nextValues);
    setBaseCompany(nextCompany);
  }

  useDidUpdate(() => {
    if (!hasChanges) rebaseForm(company, baseValues);
  }, [company]);

  /** Asks the server, since a domain can be confirmed without a change of version. */
  async function willRemoveConfirmation(website: string): Promise<boolean> {
    const baseDomain = getWebsiteDomain(baseValues.website);
    if (!baseDomain || baseDomain === getWebsiteDomain(website)) return false;
    return (await fetchCompany())?.verified_domain === baseDomain;
  }

  async function showConflict(): Promise<void> {
    const actual = await fetchCompany();
    if (!actual || (baseCompany && baseCompany.id !== actual.id)) {
      showWarningToast('Nothing was saved. You’re no longer an admin of that company.');
      setCompany(actual);
      return;
    }
    setConflict({ expected: baseCompany, actual });
    // Without a base, storing `actual` would leave the setup page and discard its text.
    if (baseCompany) {
      rebaseForm(actual, baseValues);
      setCompany(actual);
    }
  }

  async function saveValues(values: CompanyValues): Promise<void> {
    setConflict(null);
    try {
      const savedCompany = await saveCompany(values, baseCompany?.version ?? null);
      rebaseForm(savedCompany, values);
      setCompany(savedCompany);
      showSuccessToast(baseCompany ? 'Company profile saved' : 'Company created');
    } catch (error) {
      if (!hasErrorCode(error, 'version_conflict')) throw error;
      await showConflict();
    }
  }

  const submission = useFormSubmission(form, async (values) => {
    const needsWarning = !isDomainWarningOpen && (await willRemoveConfirmation(values.website));
    setIsDomainWarningOpen(needsWarning);
    if (!needsWarning) await saveValues(values);
  });

  function discardChanges(): void {
    rebaseForm(company, form.getValues());
    setConflict(null);
  }

  return {
    form,
    submission,
    hasChanges,
    discardChanges,
    conflict,
    isDomainWarningOpen,
    closeDomainWarning: () => setIsDomainWarningOpen(false),
  };
}
