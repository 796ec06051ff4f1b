import type { Context } from '../../context.ts';
import { createBatchLoader } from '../../lib/batchLoader.ts';
import { ApiError } from '../../lib/errors.ts';
import { memoizeByReference } from '../../lib/memoize.ts';
import { parsePublicId } from '../../lib/publicId.ts';
import type { RateLimit } from '../../lib/rateLimiter.ts';
import { getMediaUrl } from '../media/storage.ts';
import { findCompanyConfirmation, recordVerifications } from './queries.ts';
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

async function verifyBatch(
  context: Context,
  publicIds: readonly string[],
): Promise<(Verification | undefined)[]> {
  const now = context.clock.now();
  const verifications = new Map<string, Verification>();
  for (const row of await recordVerifications(context.database, publicIds, now)) {
    verifications.set(row.public_id, {
      rep_photo_url: getMediaUrl(context, row.photoKey),
      company_logo_url: getMediaUrl(context, row.logoKey),
      checked_at: now,
      ...row,
    });
  }
  return publicIds.map((publicId) => verifications.get(publicId));
}

const getVerificationLoader = memoizeByReference((context: Context) =>
  createBatchLoader((publicIds: readonly string[]) => verifyBatch(context, publicIds)),
);

export async function verifyAuthorization(
  context: Context,
  typedId: string,
): Promise<Verification> {
  const publicId = parsePublicId(typedId);
  const verification = publicId && (await getVerificationLoader(context).load(publicId));
  if (!verification) throw createUnknownIdError();
  return verification;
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
