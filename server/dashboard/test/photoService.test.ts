import { expect, it, vi } from 'vitest';
import { fetchPhotoQueue } from '../src/features/authorizations/photos/photoService';

vi.hoisted(() => vi.stubGlobal('location', { origin: 'http://localhost' }));

it('queues the pending photos of every page', async () => {
  const items = [
    { id: 'first', rep_email: 'amir@example.test' },
    { id: 'second', rep_email: 'bea@example.test' },
  ];
  vi.stubGlobal('fetch', async (request) =>
    request.url.includes('cursor=next')
      ? Response.json({ items: [items[1]], next_cursor: null })
      : Response.json({ items: [items[0]], next_cursor: 'next' }),
  );

  expect(await fetchPhotoQueue()).toEqual(items);
});
