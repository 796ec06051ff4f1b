import { api } from '../../api/client';
import { invalidateCompany, setCompany } from '../../api/queryClient';
import { createUpload, getData } from '../../api/request';
import type { Company, CompanyDomain } from '../../api/types';
import type { CompanyValues } from './companyValues';

/** A null `expectedVersion` creates a company, and fails if the user already has one. */
export function saveCompany(
  values: CompanyValues,
  expectedVersion: string | null,
): Promise<Company> {
  return getData(api.PUT('/company', { body: { ...values, expected_version: expectedVersion } }));
}

export async function removeCompany(expectedVersion: string): Promise<void> {
  await api.DELETE('/company', { params: { query: { expected_version: expectedVersion } } });
  setCompany(null);
}

export async function uploadLogo(file: File): Promise<void> {
  setCompany(await getData(api.PUT('/company/logo', createUpload(file, {}))));
}

export async function removeLogo(): Promise<void> {
  setCompany(await getData(api.DELETE('/company/logo')));
}

export function fetchDomain(): Promise<CompanyDomain> {
  return getData(api.GET('/company/domain'));
}

export async function verifyDomain(): Promise<void> {
  await api.POST('/company/domain/verify');
  await invalidateCompany();
}
