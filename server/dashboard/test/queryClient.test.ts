import { beforeEach, expect, it } from 'vitest';
import { ApiError } from '../src/api/apiError';
import { queryClient, queryKeys } from '../src/api/queryClient';
import { setSession } from '../src/api/session';

beforeEach(() => {
  setSession({ access_token: 'first-token', user: { id: 'first-user' } });
  queryClient.setQueryData(queryKeys.admins, ['cached']);
});

it.each([
  ['signs out', null],
  ['changes', { access_token: 'second-token', user: { id: 'second-user' } }],
])('clears the cache when the user %s', (_description, session) => {
  setSession(session);

  expect(queryClient.getQueryData(queryKeys.admins)).toBeUndefined();
});

it('keeps the cache when only the access token changes', () => {
  setSession({ access_token: 'second-token', user: { id: 'first-user' } });

  expect(queryClient.getQueryData(queryKeys.admins)).toEqual(['cached']);
});

it("clears the company's data when a query fails with company_not_found", async () => {
  const error = new ApiError({ code: 'company_not_found', message: 'No company' });

  await queryClient.prefetchQuery({
    queryKey: queryKeys.domain,
    queryFn: () => Promise.reject(error),
  });

  expect(queryClient.getQueryData(queryKeys.admins)).toBeUndefined();
});
