// Each change takes a list of IDs, so one and many share the same code.
import type { Context } from '../../../context.ts';
import { runInTransaction, type Database, type Executor } from '../../../database/client.ts';
import type { AdminCaller } from '../../../lib/caller.ts';
import { queueMail } from '../../mail/queue.ts';
import { assertFutureExpiry, createNotFoundError, createTransitionError } from '../errors.ts';
import { recordEvents } from '../history/queries.ts';
import type { CompanyAuthorization } from '../schemas.ts';
import { getAuthorization } from '../table/list.ts';
import { revokeMail } from './mail.ts';
import {
  findIdsByEmail,
  lockCompanyAuthorizations,
  updateOpenAuthorizations,
  type ChangedRow,
} from './queries.ts';
import type { BulkResult } from './schemas.ts';

type Change =
  { action: 'revoke'; reason: string | null } | { action: 'edit'; expiresAt: Date | null };

interface EventSource {
  at: Date;
  actorUserId: string | null;
}

async function revokeAuthorizations(
  transaction: Executor,
  ids: string[],
  revokeReason: string | null,
  source: EventSource,
): Promise<ChangedRow[]> {
  const changes = { status: 'revoked', revokedAt: source.at, revokeReason } as const;
  const rows = await updateOpenAuthorizations(transaction, ids, changes, source.at);
  await recordEvents(transaction, rows, { ...source, kind: 'revoked' });
  return rows;
}

async function setExpiries(
  transaction: Executor,
  ids: string[],
  expiresAt: Date | null,
  source: EventSource,
): Promise<ChangedRow[]> {
  assertFutureExpiry(expiresAt, source.at);
  const rows = await updateOpenAuthorizations(transaction, ids, { expiresAt }, source.at);
  await recordEvents(transaction, rows, { ...source, kind: 'expiry_changed', expiresAt });
  return rows;
}

/** Returns the changed rows. It changes nothing unless the company owns every one of `ids`. */
function applyChange(
  context: Context,
  database: Database,
  admin: AdminCaller,
  ids: string[],
  change: Change,
): Promise<ChangedRow[]> {
  return runInTransaction(database, async (transaction) => {
    const ownedIds = new Set(await lockCompanyAuthorizations(transaction, admin.company.id, ids));
    const unknownId = ids.find((id) => !ownedIds.has(id));
    if (unknownId) throw createNotFoundError(unknownId);

    const source = { at: context.clock.now(), actorUserId: admin.user.id };
    if (change.action === 'edit') {
      return setExpiries(transaction, ids, change.expiresAt, source);
    }
    const rows = await revokeAuthorizations(transaction, ids, change.reason, source);
    const mailJobs = rows.map(({ id, repEmail }) => ({ recipient: repEmail, resourceId: id }));
    await queueMail(transaction, revokeMail, mailJobs);
    return rows;
  });
}

export async function changeAuthorization(
  context: Context,
  admin: AdminCaller,
  id: string,
  change: Change,
): Promise<CompanyAuthorization> {
  const rows = await applyChange(context, context.database, admin, [id], change);
  const authorization = await getAuthorization(context, admin.company.id, id);
  if (rows.length === 0) throw createTransitionError(change.action, authorization.effective_status);
  return authorization;
}

export async function changeAuthorizations(
  context: Context,
  admin: AdminCaller,
  ids: string[],
  change: Change,
): Promise<BulkResult> {
  const rows = await applyChange(context, context.bulkDatabase, admin, ids, change);
  return { updated_count: rows.length, skipped_count: new Set(ids).size - rows.length };
}

/** Sends no email, because the account's queued mail is deleted too. */
export async function revokeForDeletedAccount(
  transaction: Executor,
  email: string,
  now: Date,
): Promise<void> {
  const ids = await findIdsByEmail(transaction, email);
  const source = { at: now, actorUserId: null };
  await revokeAuthorizations(transaction, ids, 'representative deleted account', source);
}
