import { REPORT_RECIPIENTS } from '../../../../shared/reportReasons.ts';
import type { Context } from '../../../context.ts';
import { runInTransaction } from '../../../database/client.ts';
import { parsePublicId } from '../../../lib/publicId.ts';
import type { RateLimit } from '../../../lib/rateLimiter.ts';
import { addDuration } from '../../../lib/time.ts';
import { recordEvents } from '../../authorizations/history/queries.ts';
import { createUnknownIdError } from '../verify.ts';
import { emailCompany, emailOperator } from './mail.ts';
import {
  findEmailedReasons,
  insertReport,
  isVerifiedDomain,
  lockReportedAuthorization,
} from './queries.ts';
import type { ReportInput } from './schemas.ts';

export const REPORT_LIMIT: RateLimit = { name: 'reports', maxCount: 5, windowSeconds: 3600 };
// For one authorization and recipient.
const EMAIL_INTERVAL_HOURS = 1;

export function reportVisit(
  context: Context,
  typedId: string,
  { reason, domain }: ReportInput,
): Promise<void> {
  const now = context.clock.now();
  const recipient = REPORT_RECIPIENTS[reason];

  return runInTransaction(context.database, async (transaction) => {
    const publicId = parsePublicId(typedId);
    const authorization = publicId && (await lockReportedAuthorization(transaction, publicId));
    if (!authorization) throw createUnknownIdError();

    // Any other domain would be free text.
    const hasDomain =
      reason === 'impersonation' && domain && (await isVerifiedDomain(transaction, domain));
    const report = { reason, claimedDomain: hasDomain ? domain : undefined };
    const intervalStart = addDuration(now, { hours: -EMAIL_INTERVAL_HOURS });
    const emailedReasons = await findEmailedReasons(transaction, authorization.id, intervalStart);
    const isEmailed = emailedReasons.every((emailed) => REPORT_RECIPIENTS[emailed] !== recipient);
    await insertReport(transaction, {
      ...report,
      authorizationId: authorization.id,
      at: now,
      isEmailed,
    });

    if (recipient === 'company') {
      await recordEvents(transaction, [authorization], {
        kind: 'reported',
        at: now,
        reportReason: reason,
      });
    }
    const emailRecipient = recipient === 'company' ? emailCompany : emailOperator;
    if (isEmailed) await emailRecipient(context, transaction, { ...authorization, ...report });
  });
}
