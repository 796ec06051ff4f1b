import { randomUUID } from 'node:crypto';
import type { Executor } from '../../src/database/client.ts';
import { addDerivedColumns } from '../../src/database/derivedColumns.ts';
import type { UserRow } from '../../src/database/schema/accounts.ts';
import {
  authorizationEvents,
  authorizations,
  type NewEventRow,
} from '../../src/database/schema/authorizations.ts';
import { attachCardPhoto } from '../../src/features/authorizations/photos/cardPhotos.ts';
import type { SampleAuthorization } from './files.ts';
import { buildTimeline, type Timeline } from './timeline.ts';

interface Relations {
  companyId: string;
  adminUserId: string | undefined;
  representative: UserRow | undefined;
}

function buildEvents(
  authorizationId: string,
  { status }: SampleAuthorization,
  timeline: Timeline,
  { adminUserId, representative }: Relations,
): NewEventRow[] {
  const responseKind = status === 'rejected' ? 'rejected' : 'accepted';
  const events = [
    { kind: 'issued', at: timeline.issuedAt, actorUserId: adminUserId },
    { kind: 'claimed', at: timeline.claimedAt, actorUserId: representative?.id },
    { kind: responseKind, at: timeline.respondedAt, actorUserId: representative?.id },
    ...timeline.checkTimes.map((at) => ({ kind: 'viewed_by_verifier', at }) as const),
    { kind: 'revoked', at: timeline.revokedAt, actorUserId: adminUserId },
  ] as const;
  return events.flatMap(({ at, ...event }) => (at ? { ...event, at, authorizationId } : []));
}

export async function insertSampleAuthorization(
  transaction: Executor,
  sample: SampleAuthorization,
  relations: Relations,
): Promise<void> {
  const id = randomUUID();
  const { companyId, representative } = relations;
  const timeline = buildTimeline(sample, new Date());

  await transaction.insert(authorizations).values(
    addDerivedColumns({
      id,
      publicId: sample.public_id,
      companyId,
      repName: sample.rep_name,
      repEmail: sample.rep_email,
      repUserId: timeline.claimedAt && representative?.id,
      role: sample.role,
      status: sample.status === 'expired' ? 'active' : sample.status,
      issuedAt: timeline.issuedAt,
      respondedAt: timeline.respondedAt,
      revokedAt: timeline.revokedAt,
      expiresAt: timeline.expiresAt,
      revokeReason: sample.revoke_reason,
      emailStatus: 'sent',
    }),
  );
  await transaction
    .insert(authorizationEvents)
    .values(buildEvents(id, sample, timeline, relations));
  if (representative && timeline.respondedAt && sample.status !== 'rejected') {
    await attachCardPhoto(transaction, { id, companyId }, representative, timeline.respondedAt);
  }
}
