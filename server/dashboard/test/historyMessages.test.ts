import { describe, expect, it } from 'vitest';
import {
  describeActor,
  describeEvent,
} from '../src/features/authorizations/detail/historyMessages';

describe('describeEvent', () => {
  it.each([
    [{ kind: 'viewed_by_verifier', count: 1 }, 'Checked once'],
    [{ kind: 'viewed_by_verifier', count: 6 }, 'Checked 6 times'],
    [
      { kind: 'viewed_by_verifier', count: 4, is_after_end: true },
      'Checked 4 times after it ended',
    ],
    [{ kind: 'revoked' }, 'Revoked'],
    [{ kind: 'photo_removed' }, 'Photo removed'],
    [{ kind: 'expiry_changed', expires_at: null }, 'Expiry removed'],
    [
      { kind: 'role_changed', old_value: 'Fitter', new_value: 'Foreman' },
      'Role changed from “Fitter” to “Foreman”',
    ],
  ])('describes %o', (event, expected) => {
    expect(describeEvent(event)).toBe(expected);
  });
});

describe('describeActor', () => {
  it.each([
    [{ actor_email: 'ops@example.test', is_actor_deleted: false }, 'by ops@example.test'],
    [{ actor_email: null, is_actor_deleted: true }, 'by a deleted account'],
    [{ actor_email: null, is_actor_deleted: false }, null],
  ])('describes %o', (event, expected) => {
    expect(describeActor(event)).toBe(expected);
  });
});
