import { describe, expect, it } from 'vitest';
import { expectError } from '../support/index.ts';
import { signInAs, startUpgradedInstance } from './format1.ts';

describe('a company that release 1.0.0 stored', () => {
  it('has a protected name if it is confirmed', async () => {
    const user = await signInAs(await startUpgradedInstance(), 'maya@cedar.example');

    expectError(
      await user.put('/company').send({ name: 'cedar energy' }),
      409,
      'duplicate_company_name',
    );
  });

  it('can edit its profile although its name matches a confirmed one', async () => {
    const admin = await signInAs(await startUpgradedInstance(), 'ops@cedar-energy.example');
    const { name, version } = (await admin.get('/company')).body;

    const response = await admin
      .put('/company')
      .send({ name, description: 'Gas', expected_version: version });

    expect(response.status).toBe(200);
  });
});
