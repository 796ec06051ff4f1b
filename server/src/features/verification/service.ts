import type { Context } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import type { RateLimit } from '../../http/rateLimit.ts';
import { parsePublicId } from '../../lib/publicId.ts';
import { getMediaUrl } from '../media/service.ts';
import { findCompanyConfirmation, recordVerification } from './queries.ts';
import type { CompanyConfirmation, VerifyResult } from './schemas.ts';

export type Verification = VerifyResult & CompanyConfirmation;

export const VERIFICATION_LIMIT: RateLimit = {
  name: 'verifications',
  maxCount: 30,
  windowSeconds: 60,
};

function createUnknownIdError(): ApiError {
  return new ApiError('not_found', 'No authorization has this publicId');
}

export async function verifyAuthorization(
  context: Context,
  typedId: string,
): Promise<Verification> {
  const now = context.clock.now();
  const publicId = parsePublicId(typedId);
  const row = publicId && (await recordVerification(context.database, publicId, now));
  if (!row) throw createUnknownIdError();
  return {
    ...row,
    rep_photo_url: getMediaUrl(context, row.photoKey),
    company_logo_url: getMediaUrl(context, row.logoKey),
    checked_at: now,
  };
}

export async function getCompanyConfirmation(
  context: Context,
  typedId: string,
): Promise<CompanyConfirmation> {
  const publicId = parsePublicId(typedId);
  const confirmation = publicId && (await findCompanyConfirmation(context.database, publicId));
  if (!confirmation) throw createUnknownIdError();
  return confirmation;
}
