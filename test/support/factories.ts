import { randomInt, randomUUID } from 'node:crypto';

import type { RepresentativeAuthorization, User } from '@/lib/api/types';
import type { PickedPhoto } from '@/lib/device/types';

export const PASSWORD = 'correct horse battery';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'maya@northgate.example',
    display_name: 'Maya Okafor',
    photo_url: null,
    ...overrides,
  };
}

function generatePublicId() {
  return 'AU-XXXX-XXXX'.replace(/X/g, () => String(randomInt(2, 10)));
}

/** By default, an active authorization that is issued to the default user's email. */
export function buildAuthorization(
  overrides: Partial<RepresentativeAuthorization> = {},
): RepresentativeAuthorization {
  return {
    id: randomUUID(),
    public_id: generatePublicId(),
    effective_status: 'active',
    rep_name: 'Maya Okafor',
    rep_email: 'maya@northgate.example',
    role: 'Field Technician',
    issued_at: '2026-03-04T12:00:00.000Z',
    expires_at: null,
    responded_at: overrides.effective_status === 'pending' ? null : '2026-03-05T12:00:00.000Z',
    revoked_at: overrides.effective_status === 'revoked' ? '2026-04-01T12:00:00.000Z' : null,
    last_checked_at: null,
    photo_status: overrides.rep_photo_url ? 'visible' : 'none',
    rep_photo_url: null,
    requires_photo_review: Boolean(overrides.rep_photo_url),
    company_name: 'Northgate Energy',
    company_logo_url: null,
    company_website: 'https://northgate.example',
    company_description: 'Gas and electricity for homes in the north.',
    company_verified_domain: 'northgate.example',
    ...overrides,
  };
}

export function buildPickedPhoto(): PickedPhoto {
  return { uri: 'file:///cache/picked.jpg', file: new Blob(['jpeg'], { type: 'image/jpeg' }) };
}
