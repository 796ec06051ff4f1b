import { and, eq, isNotNull, isNull, not, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import {
  COMMON_AUTHORIZATION_COLUMNS,
  getEffectiveStatus,
  hasEffectiveStatus,
  isActiveCardPhoto,
  isOpen,
  isUnsuspendedIssuer,
  isVerificationOf,
} from '../../../database/expressions.ts';
import { users, type UserRow } from '../../../database/schema/accounts.ts';
import { authorizationEvents, authorizations } from '../../../database/schema/authorizations.ts';
import { companies } from '../../../database/schema/companies.ts';
import { cardPhotos } from '../../../database/schema/media.ts';
import { memoizeByReference } from '../../../lib/memoize.ts';
import type { RepresentativeAuthorization } from './schemas.ts';

const MAX_PAST_COUNT = 100;
// Only a backlog from before the limit on issuing can reach it, and would make the list too large.
const MAX_PENDING_COUNT_PER_COMPANY = 1000;
const NEWEST_FIRST = sql`${authorizations.issuedAt} desc, ${authorizations.id} desc`;

export interface OwnRow extends Omit<
  RepresentativeAuthorization,
  'rep_photo_url' | 'company_logo_url'
> {
  repUserId: string | null;
  photoKey: string | null;
  logoKey: string | null;
}

interface OwnStatement {
  execute(parameters: Record<string, unknown>): Promise<OwnRow[]>;
}

/** By address, not by claim, so that an authorization shows while a backlog is still being claimed. */
export function isIssuedTo(email: string | Placeholder): SQL | undefined {
  return and(
    eq(authorizations.repEmail, email),
    not(authorizations.isAccountDeleted),
    sql`exists (select from ${companies} where ${isUnsuspendedIssuer()})`,
  );
}

function isListed(email: Placeholder, now: Placeholder): SQL {
  const isOwned = isIssuedTo(email);
  const pendingIds = sql`
    select id from (
      select id, row_number() over (partition by company_id order by ${NEWEST_FIRST})
      from ${authorizations} where ${isOwned} and ${hasEffectiveStatus('pending', now)}
    ) as pending where row_number <= ${MAX_PENDING_COUNT_PER_COMPANY}`;
  const pastIds = sql`
    select id from ${authorizations} where ${isOwned} and not ${isOpen(now)}
    order by ${NEWEST_FIRST} limit ${MAX_PAST_COUNT}`;
  return sql`(${hasEffectiveStatus('active', now)}
    or ${authorizations.id} in (${pendingIds})
    or ${authorizations.id} in (${pastIds}))`;
}

const getStatements = memoizeByReference((database: Executor) => {
  const [email, now] = [sql.placeholder('email'), sql.placeholder('now')];
  const prepareSelect = (name: string, condition: SQL): OwnStatement =>
    database
      .select({
        ...COMMON_AUTHORIZATION_COLUMNS,
        effective_status: getEffectiveStatus(now),
        last_checked_at: sql`(
          select max(at) from ${authorizationEvents}
          where ${isVerificationOf(authorizations.id)}
        )`.mapWith(authorizationEvents.at),
        requires_photo_review: isNotNull(cardPhotos.addedAt).mapWith(Boolean),
        company_name: companies.name,
        company_website: companies.website,
        company_description: companies.description,
        company_verified_domain: companies.verifiedDomain,
        repUserId: authorizations.repUserId,
        logoKey: companies.logoKey,
      })
      .from(authorizations)
      .innerJoin(companies, eq(companies.id, authorizations.companyId))
      .leftJoin(cardPhotos, isActiveCardPhoto(now))
      .where(and(isIssuedTo(email), condition))
      .orderBy(NEWEST_FIRST)
      .prepare(name);

  return {
    list: prepareSelect('list_own_authorizations', isListed(email, now)),
    find: prepareSelect('find_own_authorization', eq(authorizations.id, sql.placeholder('id'))),
  };
});

/** Returns the pending and active authorizations and the newest past ones, newest first. */
export function findOwnAuthorizations(
  database: Executor,
  email: string,
  now: Date,
): Promise<OwnRow[]> {
  return getStatements(database).list.execute({ email, now });
}

export async function findOwnAuthorization(
  database: Executor,
  email: string,
  id: string,
  now: Date,
): Promise<OwnRow | undefined> {
  const [row] = await getStatements(database).find.execute({ email, id, now });
  return row;
}

/** Skips the rows that another transaction has locked, so that a sign-in never waits for one. */
export function lockUnclaimedAuthorizations(
  transaction: Executor,
  email: string,
  limit: number,
): Promise<{ id: string }[]> {
  return transaction
    .select({ id: authorizations.id })
    .from(authorizations)
    .where(and(eq(authorizations.repEmail, email), isNull(authorizations.repUserId)))
    .limit(limit)
    .for('no key update', { skipLocked: true });
}

/** The job's priority puts it after codes and single mail. */
export async function insertClaimJob(executor: Executor, userId: string): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.add_job(
      'claim_backlog', ${JSON.stringify({ userId })}, job_key => ${`claim_backlog ${userId}`}, priority => 100
    )`);
}

export async function findUser(executor: Executor, id: string): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.id, id));
  return user;
}
