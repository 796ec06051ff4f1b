import type { Company } from '../../api/types';

const COMPANY_FIELDS = ['name', 'website', 'description'] as const;

type CompanyField = (typeof COMPANY_FIELDS)[number];

export type CompanyValues = Record<CompanyField, string>;

export function toCompanyValues(company: Company | null): CompanyValues {
  return {
    name: company?.name ?? '',
    website: company?.website ?? '',
    description: company?.description ?? '',
  };
}

export function findChangedFields(before: CompanyValues, after: CompanyValues): CompanyField[] {
  return COMPANY_FIELDS.filter((field) => before[field] !== after[field]);
}
