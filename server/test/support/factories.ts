// Factories insert rows directly, so they queue no mail and write no event but `photo_added`.
import { randomUUID } from 'node:crypto';
import { addDerivedColumns } from '../../src/database/derivedColumns.ts';
import type { EffectiveStatus } from '../../src/database/expressions.ts';
import { getOnlyRow } from '../../src/database/rows.ts';
import { users, type UserRow } from '../../src/database/schema/accounts.ts';
import { authorizations } from '../../src/database/schema/authorizations.ts';
import { companies, companyAdmins, type CompanyRow } from '../../src/database/schema/companies.ts';
import { hashPassword } from '../../src/features/auth/passwords.ts';
import { startSession } from '../../src/features/auth/sessions.ts';
import { attachCardPhoto } from '../../src/features/authorizations/photos/cardPhotos.ts';
import { getCompanyNameKey } from '../../src/lib/companyName.ts';
import { generatePublicId } from '../../src/lib/publicId.ts';
import { clock, ONE_DAY_AGO, ONE_MINUTE_AGO } from './clock.ts';
import { context, database } from './instance.ts';

export type TestUser = UserRow & { accessToken: string; refreshToken: string };
export type TestCompany = CompanyRow & { admin: TestUser };
export type AuthorizationRow = typeof authorizations.$inferSelect;
export type TestAuthorization = AuthorizationRow & { company: TestCompany };

interface AuthorizationOptions extends Partial<Omit<AuthorizationRow, 'status'>> {
  status?: EffectiveStatus;
  company?: TestCompany;
  /** The user who has claimed the authorization. */
  representative?: UserRow;
}

export function generateEmail(): string {
  return `${randomUUID()}@example.test`;
}

/** Starts another session at the fake clock's time. An access token lasts 15 minutes of it. */
export async function signIn(
  user: UserRow,
  credential: 'code' | 'password' = 'code',
): Promise<TestUser> {
  const session = await startSession(context, database, user, credential);
  return { ...user, accessToken: session.access_token, refreshToken: session.refresh_token };
}

/** Returns a confirmed user who is signed in. */
export async function createUser({
  password,
  ...columns
}: Partial<UserRow> & { password?: string } = {}): Promise<TestUser> {
  const passwordHash = password && (await hashPassword(password));
  const values = { email: generateEmail(), emailVerified: true, passwordHash, ...columns };
  return signIn(getOnlyRow(await database.insert(users).values(values).returning()));
}

export async function createAdmin(company: CompanyRow): Promise<TestUser> {
  const admin = await createUser();
  const values = { companyId: company.id, userId: admin.id, addedAt: clock.now() };
  await database.insert(companyAdmins).values(values);
  return admin;
}

export async function createCompany(columns: Partial<CompanyRow> = {}): Promise<TestCompany> {
  const name = columns.name ?? 'Cedar Energy';
  const values = { name, nameKey: getCompanyNameKey(name), summarizedAt: ONE_DAY_AGO, ...columns };
  const company = getOnlyRow(await database.insert(companies).values(values).returning());
  return { ...company, admin: await createAdmin(company) };
}

/** Its name and domain are unique, because a confirmed name is refused for every other company. */
export function createVerifiedCompany(columns: Partial<CompanyRow> = {}): Promise<TestCompany> {
  const label = randomUUID().slice(0, 8);
  const domain = columns.domain ?? `cedar-${label}.example`;
  return createCompany({
    name: `Cedar ${label} Energy`,
    website: `https://${domain}`,
    domain,
    domainVerifiedAt: ONE_DAY_AGO,
    ...columns,
  });
}

export async function createAuthorizations(
  rowCount: number,
  { status = 'pending', company, representative, ...columns }: AuthorizationOptions = {},
): Promise<TestAuthorization[]> {
  const issuer = company ?? (await createCompany());
  const values = Array.from({ length: rowCount }, () =>
    addDerivedColumns({
      companyId: issuer.id,
      publicId: generatePublicId(),
      repName: 'Maya Okafor',
      repEmail: representative?.email ?? generateEmail(),
      repUserId: representative?.id,
      role: 'Field Technician',
      issuedAt: ONE_DAY_AGO,
      ...(status === 'expired' ? { status: 'active', expiresAt: ONE_MINUTE_AGO } : { status }),
      ...columns,
    }),
  );
  const rows = await context.bulkDatabase.insert(authorizations).values(values).returning();
  if (representative && status !== 'pending' && status !== 'rejected') {
    for (const row of rows) await attachCardPhoto(database, row, representative, ONE_DAY_AGO);
  }
  return rows.map((row) => ({ ...row, company: issuer }));
}

export async function createAuthorization(
  options?: AuthorizationOptions,
): Promise<TestAuthorization> {
  return getOnlyRow(await createAuthorizations(1, options));
}
