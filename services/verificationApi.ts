import * as v from 'valibot';

import { ApiError } from '@/lib/api/apiError';
import type { ApiClient } from '@/lib/api/client';
import type { VerifyResult } from '@/lib/api/types';

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const httpUrlSchema = v.pipe(v.string(), v.url(), v.regex(/^https?:/));

const verifyResultSchema: v.GenericSchema<VerifyResult> = v.object({
  public_id: v.string(),
  effective_status: v.picklist(['active', 'pending', 'revoked', 'rejected', 'expired']),
  rep_name: v.string(),
  role: v.string(),
  rep_photo_url: v.nullable(v.string()),
  company_name: v.string(),
  company_logo_url: v.nullable(v.string()),
  company_website: v.nullable(httpUrlSchema),
  company_description: v.nullable(v.string()),
  issued_at: timestampSchema,
  expires_at: v.nullable(timestampSchema),
  checked_at: timestampSchema,
});

const companyConfirmationSchema = v.object({ verified_domain: v.nullable(v.string()) });

// Bodies are validated because a captive portal or a proxy can answer 200 with anything.
export async function fetchVerifyResult(api: ApiClient, publicId: string): Promise<VerifyResult> {
  const body = await api.request((client, init) =>
    client.GET('/verify/{publicId}', { ...init, params: { path: { publicId } } }),
  );
  if (!v.is(verifyResultSchema, body) || body.public_id !== publicId) {
    throw new ApiError('unexpected_response', `The body is not a VerifyResult for ${publicId}`);
  }
  return body;
}

export async function fetchVerifiedDomain(
  api: ApiClient,
  publicId: string,
): Promise<string | null> {
  const body = await api.request((client, init) =>
    client.GET('/verify/{publicId}/company', { ...init, params: { path: { publicId } } }),
  );
  if (!v.is(companyConfirmationSchema, body)) {
    throw new ApiError('unexpected_response', 'The body is not a CompanyConfirmation');
  }
  return body.verified_domain;
}
