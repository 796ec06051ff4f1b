import type { UserRow } from '../database/schema/accounts.ts';
import type { CompanyRow } from '../database/schema/companies.ts';

export interface Caller {
  user: UserRow;
  company: CompanyRow | null;
}

export interface AdminCaller extends Caller {
  company: CompanyRow;
}
