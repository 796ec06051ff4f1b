import { acquireAdvisoryLock } from '../../../database/rows.ts';
import { addDuration } from '../../../lib/time.ts';
import { notifyAdmins } from '../../companies/admins/notices.ts';
import { countShortenings } from '../history/queries.ts';
import type { ChangeScope } from './apply.ts';

const MAX_UNANNOUNCED_COUNT = 20;
// One action in the dashboard can be several requests, and an intruder could split theirs too.
const WINDOW_MINUTES = 10;

/** Emails every admin when one of them ends many authorizations. Record the events first. */
export async function notifyOfMassShortening(
  { context, transaction, admin: { user, company } }: ChangeScope,
  action: 'revoked' | 'shortened',
  rowCount: number,
): Promise<void> {
  if (rowCount === 0) return;
  await acquireAdvisoryLock(transaction, `shortenings ${user.id}`);
  const windowStart = addDuration(context.clock.now(), { minutes: -WINDOW_MINUTES });
  const totalCount = await countShortenings(transaction, user.id, windowStart);
  const earlierCount = totalCount - rowCount;
  const count = earlierCount > MAX_UNANNOUNCED_COUNT ? rowCount : totalCount;
  if (count <= MAX_UNANNOUNCED_COUNT) return;

  const verb = count === rowCount ? action : 'revoked or shortened';
  const amount = `${count.toLocaleString('en')} authorizations`;
  await notifyAdmins(context, transaction, company.id, {
    subject: `${amount} from ${company.name} were ${verb}`,
    heading: `${amount} were ${verb}`,
    paragraphs: [
      `${user.email} has just ${verb} ${amount} from ${company.name}.`,
      'If that wasn’t planned, check the list of admins. Each authorization’s history shows what changed.',
    ],
  });
}
