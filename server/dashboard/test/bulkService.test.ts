import { expect, it, vi } from 'vitest';
import { revokeInBulk } from '../src/features/authorizations/bulk/bulkService';

vi.hoisted(() => vi.stubGlobal('location', { origin: 'http://localhost' }));

function createTargets(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${index}`,
    effective_status: 'active',
  }));
}

it('sends at most 10,000 IDs in a request', async () => {
  const batchSizes = [];
  vi.stubGlobal('navigator', { onLine: true });
  vi.stubGlobal('fetch', async (request) => {
    const { ids } = await request.json();
    batchSizes.push(ids.length);
    return Response.json({ updated_count: ids.length, skipped_ids: [] });
  });

  await revokeInBulk(createTargets(10_001), '');

  expect(batchSizes).toEqual([10_000, 1]);
});

it.each([
  [true, 'unknown_outcome'],
  [false, 'network_error'],
])('rejects without a response, when navigator.onLine is %s, with %s', async (onLine, code) => {
  vi.stubGlobal('navigator', { onLine });
  vi.stubGlobal('fetch', () => Promise.reject(new TypeError('Failed to fetch')));

  await expect(revokeInBulk(createTargets(1), '')).rejects.toMatchObject({ code });
});
