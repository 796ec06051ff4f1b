import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';
import { resolveServerPath } from '../../src/paths.ts';

export const SAMPLE_STATUSES = ['active', 'pending', 'revoked', 'rejected', 'expired'] as const;

const accountSchema = z.object({
  email: z.email(),
  display_name: z.string(),
  photo: z.string().optional(),
  pending_photo: z.string().optional(),
});

const companySchema = z.object({
  name: z.string(),
  domain: z.string(),
  is_domain_verified: z.boolean(),
  description: z.string(),
  logo: z.string(),
  admin_emails: z.tuple([z.email()], z.email()),
});

const authorizationSchema = z.object({
  public_id: z.string(),
  company_name: z.string(),
  rep_name: z.string(),
  rep_email: z.email(),
  role: z.string(),
  status: z.enum(SAMPLE_STATUSES),
  issued_days_ago: z.int().positive(),
  expires_in_days: z.int().nullable(),
  check_count: z.int(),
  revoke_reason: z.string().nullable(),
});

export type SampleAccount = z.infer<typeof accountSchema>;
export type SampleCompany = z.infer<typeof companySchema>;
export type SampleAuthorization = z.infer<typeof authorizationSchema>;

/** Reads a file under the repository's root dev/ directory. */
export function readDevFile(relativePath: string): Buffer {
  return readFileSync(resolveServerPath(`../dev/${relativePath}`));
}

function readSampleFile(fileName: string): string {
  return readDevFile(`sample-data/${fileName}`).toString();
}

export const { password: samplePassword, accounts: sampleAccounts } = z
  .object({ password: z.string(), accounts: accountSchema.array() })
  .parse(JSON.parse(readSampleFile('accounts.json')));

export const sampleCompanies = companySchema
  .array()
  .parse(JSON.parse(readSampleFile('companies.json')));

export const sampleAuthorizations = authorizationSchema.array().parse(
  Papa.parse(readSampleFile('authorizations.csv'), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data,
);
