import { enums, is, nullable, pattern, refine, string, type, type Struct } from 'superstruct';

import { ApiError } from '@/lib/api/apiError';
import type { ApiClient } from '@/lib/api/client';
import type { ReportReason, VerifyResult } from '@/lib/api/types';

const timestampSchema = refine(string(), 'timestamp', (value) => !Number.isNaN(Date.parse(value)));
const httpUrlSchema = refine(pattern(string(), /^https?:/), 'url', (value) => URL.canParse(value));

const verifyResultSchema: Struct<VerifyResult> = type({
  public_id: string(),
  effective_status: enums(['active', 'pending', 'revoked', 'rejected', 'expired']),
  rep_name: string(),
  role: string(),
  rep_photo_url: nullable(string()),
  company_name: string(),
  company_logo_url: nullable(string()),
  company_website: nullable(httpUrlSchema),
  company_description: nullable(string()),
  issued_at: timestampSchema,
  expires_at: nullable(timestampSchema),
  checked_at: timestampSchema,
});

const companyConfirmationSchema = type({ verified_domain: nullable(string()) });

// Bodies are validated because a captive portal or a proxy can answer 200 with anything.
export async function fetchVerifyResult(api: ApiClient, publicId: string): Promise<VerifyResult> {
  const body = await api.request((client, init) =>
    client.GET('/verify/{publicId}', { ...init, params: { path: { publicId } } }),
  );
  if (!is(body, verifyResultSchema) || body.public_id !== publicId) {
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
  if (!is(body, companyConfirmationSchema)) {
    throw new ApiError('unexpected_response', 'The body is not a CompanyConfirmation');
  }
  return body.verified_domain;
}

export async function sendReport(
  api: ApiClient,
  publicId: string,
  reason: ReportReason,
): Promise<void> {
  await api.request((client, init) =>
    client.POST('/verify/{publicId}/reports', {
      ...init,
      params: { path: { publicId } },
      body: { reason },
    }),
  );
}
