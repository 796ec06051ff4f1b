import type { SessionRow, UserRow } from '../database/schema/accounts.ts';
import type { CompanyRow } from '../database/schema/companies.ts';
import { ApiError } from './errors.ts';

export interface Caller {
  user: UserRow;
  session: SessionRow;
  company: CompanyRow | null;
}

export interface AdminCaller extends Caller {
  company: CompanyRow;
}

export function assertNotSuspended({ company }: Caller): void {
  if (company?.suspendedAt)
    throw new ApiError('company_suspended', `Company ${company.id} is suspended`);
}
