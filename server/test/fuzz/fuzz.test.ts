import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createAuthorization,
  createCompany,
  expectAbsentFromLogs,
  fetchStatus,
  generateClientIp,
  requestAs,
} from '../support/index.ts';
import { SEED } from '../support/seed.ts';
import { OPERATIONS, sendRequest, startRequest } from './operations.ts';
import { EDGE_VALUES, getValidValues, MALFORMED_BODIES, randomValues } from './values.ts';

const RANDOM_RUNS_PER_FIELD = 10;

/** The caller is both the admin and the representative, so that they may call every operation. */
async function createCaller() {
  const company = await createCompany();
  const authorization = await createAuthorization({ company, representative: company.admin });
  await fetchStatus(authorization);
  const createAgent = () => requestAs(company.admin, { clientIp: generateClientIp() });
  return { authorization, createAgent };
}

function listCases(operations) {
  return operations.map((operation) => [operation.name, operation]);
}

describe.each(listCases(OPERATIONS))('%s with valid values', (_name, operation) => {
  it('passes validation and returns a documented status', async () => {
    const { authorization, createAgent } = await createCaller();

    const response = await sendRequest(
      createAgent(),
      operation,
      getValidValues(operation, authorization),
    );

    expect(response.body.code).not.toBeOneOf(['validation_failed', 'internal_error']);
    expect(operation.statuses).toContain(response.status);
  });

  it('logs no address, name, code, password or token', async () => {
    const { authorization, createAgent } = await createCaller();
    const values = getValidValues(operation, authorization);
    const { accessToken } = authorization.company.admin;

    await sendRequest(createAgent(), operation, values);

    expectAbsentFromLogs(
      '@example.test',
      values.display_name,
      values.code,
      values.password,
      accessToken,
    );
  });
});

describe('any value of any field', () => {
  const operations = OPERATIONS.filter(({ fields }) => fields.length > 0);

  it.each(listCases(operations))('causes no server error in %s', async (_name, operation) => {
    const { authorization, createAgent } = await createCaller();
    const { fields } = operation;
    const examples = fields.flatMap((field) => EDGE_VALUES.map((value) => [field, value]));
    const numRuns = examples.length + fields.length * RANDOM_RUNS_PER_FIELD;

    const property = fc.asyncProperty(
      fc.constantFrom(...fields),
      randomValues,
      async (field, value) => {
        const values = { ...getValidValues(operation, authorization), [field]: value };

        const response = await sendRequest(createAgent(), operation, values);

        expect(response.status).toBeLessThan(500);
      },
    );

    await fc.assert(property, { seed: SEED, examples, numRuns });
  });
});

describe('a malformed body', () => {
  const operations = OPERATIONS.filter(({ contentType }) => contentType);

  it.each(listCases(operations))('causes no server error in %s', async (_name, operation) => {
    const { authorization, createAgent } = await createCaller();
    const values = getValidValues(operation, authorization);

    for (const [description, contentType, body] of MALFORMED_BODIES) {
      const response = await startRequest(createAgent(), operation, values)
        .type(contentType)
        .send(body);

      expect(response.status, description).toBeLessThan(500);
    }
  });
});
