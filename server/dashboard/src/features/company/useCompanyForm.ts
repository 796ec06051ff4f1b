import { useForm, type UseFormReturnType } from '@mantine/form';
import { useDidUpdate } from '@mantine/hooks';
import type { Company } from '../../api/types';
import { useFormSubmission, type FormSubmission } from '../../hooks/useFormSubmission';
import { validateRequired } from '../../lib/fieldMessages';
import { showSuccessToast } from '../../lib/toasts';
import { saveCompany, updateCompany, type CompanyValues } from './companyService';

export interface CompanyFormState {
  form: UseFormReturnType<CompanyValues>;
  submission: FormSubmission;
}

function toValues(company: Company | null): CompanyValues {
  return {
    name: company?.name ?? '',
    website: company?.website ?? '',
    description: company?.description ?? '',
  };
}

export function useCompanyForm(company: Company | null): CompanyFormState {
  const form = useForm<CompanyValues>({
    initialValues: toValues(company),
    validate: { name: validateRequired },
  });

  function resetForm(savedCompany: Company | null): void {
    form.setInitialValues(toValues(savedCompany));
    form.reset();
  }

  // Applies another admin's changes, unless that would discard typed text.
  useDidUpdate(() => {
    if (!form.isDirty()) resetForm(company);
  }, [company]);

  const submission = useFormSubmission(form, async (values) => {
    resetForm(await (company ? updateCompany(values) : saveCompany(values)));
    showSuccessToast(company ? 'Company profile saved' : 'Company created');
  });

  return { form, submission };
}
