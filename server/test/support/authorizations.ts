import { eq } from 'drizzle-orm';
import type { Test } from 'supertest';
import { authorizationEvents } from '../../src/database/schema/authorizations.ts';
import { generateEmail, type TestAuthorization, type TestUser } from './factories.ts';
import { database } from './instance.ts';
import { generateClientIp, request, requestAs, type RequestOptions } from './requests.ts';

export const OPEN_STATUSES = ['pending', 'active'] as const;
export const FINAL_STATUSES = ['rejected', 'revoked', 'expired'] as const;

export function issueAuthorization(
  admin: TestUser,
  fields: object = {},
  options?: RequestOptions,
): Test {
  const defaults = {
    rep_name: 'Maya Okafor',
    rep_email: generateEmail(),
    role: 'Field Technician',
  };
  return requestAs(admin, options)
    .post('/authorizations')
    .send({ ...defaults, ...fields });
}

export function revokeAuthorization({ id, company }: TestAuthorization, reason?: string): Test {
  return requestAs(company.admin).post(`/authorizations/${id}/revoke`).send({ reason });
}

/** Returns the status that a verifier sees. Each call is a new client, so none is rate limited. */
export async function fetchStatus({ publicId }: { publicId: string }): Promise<string> {
  const response = await request({ clientIp: generateClientIp() }).get(`/verify/${publicId}`);
  return response.body.effective_status;
}

/** Returns the stored events, oldest first. */
export function listEvents({
  id,
}: {
  id: string;
}): Promise<(typeof authorizationEvents.$inferSelect)[]> {
  return database
    .select()
    .from(authorizationEvents)
    .where(eq(authorizationEvents.authorizationId, id))
    .orderBy(authorizationEvents.id);
}

export async function fetchEmailStatus(admin: TestUser, id: string): Promise<string> {
  const response = await requestAs(admin).get(`/company/authorizations/${id}`);
  return response.body.email_status;
}
