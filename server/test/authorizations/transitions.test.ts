import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDuration } from '../../src/lib/time.ts';
import {
  clock,
  createAuthorization,
  createUser,
  fetchStatus,
  requestAs,
  revokeAuthorization,
} from '../support/index.ts';
import { SEED } from '../support/seed.ts';

/** The status that each allowed action leads to. Any other action changes nothing. */
const TRANSITIONS = {
  pending: {
    accept: 'active',
    reject: 'rejected',
    revoke: 'revoked',
    renew: 'pending',
    expire: 'expired',
  },
  active: { revoke: 'revoked', renew: 'active', expire: 'expired' },
  rejected: {},
  revoked: {},
  expired: {},
};

const actionSequences = fc.array(fc.constantFrom(...Object.keys(TRANSITIONS.pending)), {
  minLength: 2,
  maxLength: 6,
});

function getNextExpiry() {
  return addDuration(clock.now(), { seconds: 30 });
}

async function createSubject() {
  const representative = await createUser();
  const authorization = await createAuthorization({ representative, expiresAt: getNextExpiry() });
  const { id, company } = authorization;
  const actions = {
    accept: () => requestAs(representative).post(`/authorizations/${id}/accept`),
    reject: () => requestAs(representative).post(`/authorizations/${id}/reject`),
    revoke: () => revokeAuthorization(authorization),
    renew: () =>
      requestAs(company.admin)
        .patch(`/company/authorizations/${id}`)
        .send({ expires_at: getNextExpiry() }),
    expire: () => clock.advanceTime({ minutes: 1 }),
  };
  return { authorization, actions };
}

describe('status transitions', () => {
  it('follow the transition table for any sequence of actions', async () => {
    const property = fc.asyncProperty(actionSequences, async (actionNames) => {
      const { authorization, actions } = await createSubject();
      let expectedStatus = 'pending';

      for (const actionName of actionNames) {
        const nextStatus = TRANSITIONS[expectedStatus][actionName];
        expectedStatus = nextStatus ?? expectedStatus;

        const response = await actions[actionName]();

        if (response) expect(response.status).toBe(nextStatus ? 200 : 409);
        expect(await fetchStatus(authorization)).toBe(expectedStatus);
      }
    });

    await fc.assert(property, { seed: SEED, numRuns: 80 });
  });
});
