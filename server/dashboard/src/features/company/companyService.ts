import { api } from '../../api/client';
import { queryClient, queryKeys, setCompany } from '../../api/queryClient';
import { createUpload, getData } from '../../api/request';
import type { Company, CompanyDomain } from '../../api/types';

export interface CompanyValues {
  name: string;
  website: string;
  description: string;
}

export async function saveCompany(body: CompanyValues): Promise<Company> {
  const company = await getData(api.PUT('/company', { body }));
  setCompany(company);
  return company;
}

/** Checks access first, since PUT would create a new company for an admin who was just removed. */
export async function updateCompany(values: CompanyValues): Promise<Company> {
  await api.GET('/company');
  return saveCompany(values);
}

export async function removeCompany(): Promise<void> {
  await api.DELETE('/company');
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
  await queryClient.invalidateQueries({ queryKey: queryKeys.company });
}
