import { and, eq, exists, gt, gte, isNull, lt, lte, sql, type Column, type SQL } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import {
  authorizationEvents as events,
  authorizations,
} from '../../../database/schema/authorizations.ts';
import { users } from '../../../database/schema/accounts.ts';
import { companies, companyAdmins, type CompanyRow } from '../../../database/schema/companies.ts';
import { addDuration } from '../../../lib/time.ts';
import { EXPIRY_WARNING_PERIOD, needsAttention } from '../../authorizations/table/filters.ts';

export const TOPICS = [
  'checked_after_end',
  'photo_changed',
  'photo_added',
  'photo_removed',
  'expiring_soon',
  'email_failed',
] as const;
export type Topic = (typeof TOPICS)[number];

export interface SummaryRow {
  id: string;
  repName: string;
  /** The number of matches, including those beyond the limit. */
  totalCount: number;
}

export function findDueCompanies(
  executor: Executor,
  summarizedBefore: Date,
): Promise<CompanyRow[]> {
  return executor
    .select()
    .from(companies)
    .where(and(lt(companies.summarizedAt, summarizedBefore), isNull(companies.suspendedAt)));
}

/** Matches the authorizations for which `topic` is new since the company's last summary. */
function isNew(
  executor: Executor,
  topic: Topic,
  { id, summarizedAt }: CompanyRow,
  now: Date,
): SQL | undefined {
  const isInPeriod = (time: Column): SQL | undefined => and(gt(time, summarizedAt), lte(time, now));
  const hasEvent = (...conditions: SQL[]): SQL =>
    exists(
      executor
        .select()
        .from(events)
        .where(
          and(eq(events.authorizationId, authorizations.id), isInPeriod(events.at), ...conditions),
        ),
    );

  switch (topic) {
    case 'checked_after_end':
      return hasEvent(eq(events.companyId, id), eq(events.isAfterEnd, true));
    case 'photo_changed':
      return and(needsAttention(id, 'photo_pending_review', now), hasEvent(eq(events.kind, topic)));
    case 'photo_added':
    case 'photo_removed':
      return hasEvent(eq(events.kind, topic));
    case 'expiring_soon':
      return and(
        needsAttention(id, topic, now),
        gte(authorizations.expiresAt, addDuration(summarizedAt, EXPIRY_WARNING_PERIOD)),
      );
    case 'email_failed':
      return and(needsAttention(id, topic, now), isInPeriod(authorizations.emailFailedAt));
  }
}

export function findSummaryRows(
  executor: Executor,
  { company, topic, limit }: { company: CompanyRow; topic: Topic; limit: number },
  now: Date,
): Promise<SummaryRow[]> {
  const { id, repName } = authorizations;
  return executor
    .select({ id, repName, totalCount: sql`count(*) over ()`.mapWith(Number) })
    .from(authorizations)
    .where(and(eq(authorizations.companyId, company.id), isNew(executor, topic, company, now)))
    .orderBy(repName)
    .limit(limit);
}

/** Returns false when another instance has summarized the company since it was read. */
export async function advanceSummarizedAt(
  executor: Executor,
  company: CompanyRow,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await executor
    .update(companies)
    .set({ summarizedAt: now })
    .where(and(eq(companies.id, company.id), eq(companies.summarizedAt, company.summarizedAt)));
  return rowCount === 1;
}

export async function findSummaryRecipients(
  executor: Executor,
  companyId: string,
): Promise<string[]> {
  const rows = await executor
    .select({ email: users.email })
    .from(companyAdmins)
    .innerJoin(users, eq(users.id, companyAdmins.userId))
    .where(and(eq(companyAdmins.companyId, companyId), companyAdmins.isSummaryEnabled));
  return rows.map((row) => row.email);
}
