import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { routes } from '../../src/routes.ts';
import {
  createAdmin,
  createAuthorization,
  createCompany,
  createUser,
  dumpDatabase,
  expectError,
  generateEmail,
  request,
  requestAs,
  TOMORROW,
  uploadLogo,
} from '../support/index.ts';

const ROUTE_NAMES = routes.map(({ method, path }) => `${method.toUpperCase()} ${path}`);

// Selected by path, so that a route that declares the wrong access level fails here.
const COMPANY_ROUTES = [
  ...ROUTE_NAMES.filter((name) => name.includes(' /company')),
  'POST /authorizations',
  'POST /authorizations/:id/revoke',
];

const BODIES = {
  'PATCH /company/authorizations/:id': { expires_at: TOMORROW },
  'POST /company/authorizations/:id/photo-review': {
    photo_url: 'http://sentby.test/media/photos/1.jpg',
    decision: 'decline',
  },
};

function callRoute(agent, routeName, id = randomUUID()) {
  const [method, path] = routeName.split(' ');
  return agent[method.toLowerCase()](path.replace(/:\w+/, id)).send(BODIES[routeName]);
}

/** Creates a company with one resource of each kind, and returns their IDs by path segment. */
async function createOtherCompanyResources() {
  const company = await createCompany({ name: 'Other Ltd', domain: 'other.example' });
  const authorization = await createAuthorization({ company, role: randomUUID() });
  const { body: invitation } = await requestAs(company.admin)
    .post('/company/invitations')
    .send({ email: generateEmail() });
  return {
    authorizations: authorization.id,
    admins: (await createAdmin(company)).id,
    invitations: invitation.id,
  };
}

describe('a signed-out client', () => {
  it('can call only the public routes', async () => {
    const publicRoutes = [];
    for (const routeName of ROUTE_NAMES) {
      const response = await callRoute(request(), routeName);
      if (response.body.code !== 'unauthenticated') publicRoutes.push(routeName);
    }

    expect(publicRoutes.toSorted()).toEqual([
      'GET /health',
      'GET /health/mail',
      'GET /verify/:publicId',
      'GET /verify/:publicId/company',
      'POST /auth/confirm-email',
      'POST /auth/login',
      'POST /auth/logout',
      'POST /auth/otp/request',
      'POST /auth/otp/verify',
      'POST /auth/refresh',
      'POST /auth/reset-password',
      'POST /auth/signup',
      'POST /verify/:publicId/reports',
    ]);
  });

  it.each(COMPANY_ROUTES)('gets 401 from %s', async (routeName) => {
    expectError(await callRoute(request(), routeName), 401, 'unauthenticated');
  });
});

describe('a user without a company', () => {
  const adminRoutes = COMPANY_ROUTES.filter((name) => name !== 'PUT /company');

  it.each(adminRoutes)('gets 404 from %s, even for their own authorization', async (routeName) => {
    const representative = await createUser();
    const { id } = await createAuthorization({ status: 'active', representative });

    const response = await callRoute(requestAs(representative), routeName, id);

    expectError(response, 404, 'company_not_found');
  });
});

describe("another company's admin", () => {
  const resourceRoutes = COMPANY_ROUTES.filter((name) => name.includes(':id'));
  const listRoutes = COMPANY_ROUTES.filter((name) => /^GET [^:]+$/.test(name));

  it.each(resourceRoutes)('gets 404 from %s and changes nothing', async (routeName) => {
    const { admin } = await createCompany();
    const resourceIds = await createOtherCompanyResources();
    const [, resourceKind] = routeName.match(/(\w+)\/:id/);
    const previousDump = await dumpDatabase();

    const response = await callRoute(requestAs(admin), routeName, resourceIds[resourceKind]);

    expectError(response, 404, 'not_found');
    expect(await dumpDatabase()).toBe(previousDump);
  });

  it.each(listRoutes)('sees nothing of the company in %s', async (routeName) => {
    const { admin } = await createCompany();
    const previousResponse = await callRoute(requestAs(admin), routeName).expect(200);

    await createOtherCompanyResources();

    expect((await callRoute(requestAs(admin), routeName)).text).toBe(previousResponse.text);
  });

  it.each([
    [
      'saves a profile',
      (admin, id) => requestAs(admin).put('/company').send({ id, name: 'Renamed' }),
    ],
    ['uploads a logo', (admin) => uploadLogo(admin)],
    ['removes a logo', (admin) => requestAs(admin).delete('/company/logo')],
  ])('%s without changing the company', async (_description, sendChange) => {
    const { admin } = await createCompany();
    const company = await createCompany();
    const { body: expectedCompany } = await uploadLogo(company.admin);

    await sendChange(admin, company.id).expect(200);

    expect((await requestAs(company.admin).get('/company')).body).toEqual(expectedCompany);
  });
});
