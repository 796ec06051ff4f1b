import { describe, expect, it } from 'vitest';
import {
  countStatuses,
  createCompany,
  createUser,
  expectError,
  requestAs,
  runConcurrently,
  uploadLogo,
} from '../support/index.ts';
import { saveCompany } from './steps.ts';

describe("a company's version", () => {
  it.each([{ name: 'Birch' }, { website: 'birch.example' }, { description: 'Gas' }])(
    'changes with %j',
    async (fields) => {
      const { admin, name, version } = await createCompany();

      const { body } = await saveCompany(admin, { name, ...fields }).expect(200);

      expect(body.version).not.toBe(version);
    },
  );

  it('stays when a save changes nothing', async () => {
    const { admin, name, version } = await createCompany();

    expect((await saveCompany(admin, { name })).body.version).toBe(version);
  });

  it('stays when the logo changes', async () => {
    const { admin, version } = await createCompany();

    expect((await uploadLogo(admin)).body.version).toBe(version);
  });
});

describe('expected_version', () => {
  it('lets one of several saves from the same version succeed', async () => {
    const { admin, version } = await createCompany();

    const responses = await runConcurrently(3, (index) =>
      saveCompany(admin, { name: `Birch ${index}`, expected_version: version }),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 2 });
  });

  it('creates a company when it is null', async () => {
    const response = await saveCompany(await createUser(), {
      name: 'Birch',
      expected_version: null,
    });

    expect(response.body.name).toBe('Birch');
  });

  it('does not overwrite a company that the user has joined when it is null', async () => {
    const { admin } = await createCompany();

    expectError(
      await saveCompany(admin, { name: 'Birch', expected_version: null }),
      409,
      'version_conflict',
    );
  });

  it('does not create a company for a user who has lost theirs', async () => {
    const { name, version } = await createCompany();

    expectError(
      await saveCompany(await createUser(), { name, expected_version: version }),
      409,
      'version_conflict',
    );
  });

  it("does not remove a company when it is another company's", async () => {
    const [{ admin }, { version }] = [await createCompany(), await createCompany()];

    expectError(
      await requestAs(admin).delete('/company').query({ expected_version: version }),
      409,
      'version_conflict',
    );
  });

  it('removes the company when it is current', async () => {
    const { admin, version } = await createCompany();

    const response = await requestAs(admin).delete('/company').query({ expected_version: version });

    expect(response.status).toBe(204);
  });
});
