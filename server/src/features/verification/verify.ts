import type { Context } from '../../context.ts';
import { ApiError } from '../../lib/errors.ts';
import { parsePublicId } from '../../lib/publicId.ts';
import type { RateLimit } from '../../lib/rateLimiter.ts';
import { getMediaUrl } from '../media/storage.ts';
import { findCompanyConfirmation, recordVerification } from './queries.ts';
import type { CompanyConfirmation, VerifyResult } from './schemas.ts';

export type Verification = VerifyResult & CompanyConfirmation;

export const VERIFICATION_LIMIT: RateLimit = {
  name: 'verifications',
  maxCount: 30,
  windowSeconds: 60,
};

export function createUnknownIdError(): ApiError {
  return new ApiError('not_found', 'No authorization has this publicId');
}

export async function verifyAuthorization(
  context: Context,
  typedId: string,
): Promise<Verification> {
  const publicId = parsePublicId(typedId);
  const now = context.clock.now();
  const row = publicId && (await recordVerification(context.verificationDatabase, publicId, now));
  if (!row) throw createUnknownIdError();
  return {
    rep_photo_url: getMediaUrl(context, row.photoKey),
    company_logo_url: getMediaUrl(context, row.logoKey),
    checked_at: now,
    ...row,
  };
}

export async function getCompanyConfirmation(
  context: Context,
  typedId: string,
): Promise<CompanyConfirmation> {
  const publicId = parsePublicId(typedId);
  const confirmation =
    publicId && (await findCompanyConfirmation(context.verificationDatabase, publicId));
  if (!confirmation) throw createUnknownIdError();
  return confirmation;
}
