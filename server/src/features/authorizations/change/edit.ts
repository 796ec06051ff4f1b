import type { Executor } from '../../../database/client.ts';
import { getRoleKey, getSearchText } from '../../../database/derivedColumns.ts';
import { getOnlyRow } from '../../../database/rows.ts';
import { consumeDailyEmailLimit } from '../../mail/dailyLimit.ts';
import { queueMail } from '../../mail/queue.ts';
import { assertFutureExpiry, createDuplicateError } from '../errors.ts';
import { recordEvents } from '../history/queries.ts';
import { findOpenAuthorizations } from '../issue/queries.ts';
import { updateAuthorizations, type LockedRow } from '../queries.ts';
import type { ChangeScope } from './apply.ts';
import { correctionMail } from './mail.ts';
import { notifyOfMassShortening } from './notice.ts';
import type { EditInput } from './schemas.ts';

function getEndMs(expiresAt: Date | null): number {
  return expiresAt?.getTime() ?? Infinity;
}

/** Returns the changed rows. */
export async function setExpiry(
  scope: ChangeScope,
  expiresAt: Date | null,
  isExtendOnly = false,
): Promise<LockedRow[]> {
  const { context, transaction, admin, rows } = scope;
  const now = context.clock.now();
  assertFutureExpiry(expiresAt, now);
  const endMs = getEndMs(expiresAt);
  const extendedRows = rows.filter((row) => getEndMs(row.expiresAt) < endMs);
  const shortenedRows = isExtendOnly ? [] : rows.filter((row) => getEndMs(row.expiresAt) > endMs);
  const changedRows = [...extendedRows, ...shortenedRows];

  const event = { kind: 'expiry_changed', at: now, actorUserId: admin.user.id, expiresAt } as const;
  await updateAuthorizations(transaction, changedRows, { expiresAt });
  await recordEvents(transaction, extendedRows, event);
  await recordEvents(transaction, shortenedRows, { ...event, isShortening: true });
  await notifyOfMassShortening(scope, 'shortened', shortenedRows.length);
  return changedRows;
}

async function assertUniqueRole(
  transaction: Executor,
  row: LockedRow,
  role: string,
  now: Date,
): Promise<void> {
  const others = await findOpenAuthorizations(transaction, row.companyId, [row.repEmail], now);
  const duplicate = others.find(
    (other) => other.id !== row.id && getRoleKey(other.role) === getRoleKey(role),
  );
  if (duplicate) throw createDuplicateError(duplicate.id);
}

async function correctNameAndRole(
  { context, transaction, admin, rows }: ChangeScope,
  input: EditInput,
): Promise<void> {
  const row = getOnlyRow(rows);
  const { rep_name: repName = row.repName, role = row.role } = input;
  const corrections = [
    { kind: 'name_changed' as const, oldValue: row.repName, newValue: repName },
    { kind: 'role_changed' as const, oldValue: row.role, newValue: role },
  ].filter(({ oldValue, newValue }) => oldValue !== newValue);
  if (corrections.length === 0) return;

  const now = context.clock.now();
  await assertUniqueRole(transaction, row, role, now);
  await updateAuthorizations(transaction, [row], {
    repName,
    role,
    roleKey: getRoleKey(role),
    roleChangedAt: role === row.role ? undefined : now,
    searchText: getSearchText({ ...row, repName, role }),
  });
  for (const correction of corrections) {
    await recordEvents(transaction, [row], { ...correction, at: now, actorUserId: admin.user.id });
  }
  await queueMail(transaction, correctionMail, [{ recipient: row.repEmail, resourceId: row.id }]);
  await consumeDailyEmailLimit(transaction, admin, 1, now);
}

/** For one authorization. An absent or unchanged value records nothing. */
export async function editRow(scope: ChangeScope, input: EditInput): Promise<void> {
  await correctNameAndRole(scope, input);
  if (input.expires_at !== undefined) await setExpiry(scope, input.expires_at);
}
