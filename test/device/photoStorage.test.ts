import { File } from 'expo-file-system';

import { photoStorage } from '@/lib/device/native/photoStorage';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const fetchMock = jest.spyOn(globalThis, 'fetch');

function savePhoto(key) {
  return photoStorage.save(`https://sentby.example/media/${key}`, new AbortController().signal);
}

beforeEach(async () => {
  fetchMock.mockImplementation(async () => new Response('jpeg'));
  await photoStorage.clear();
});

it('writes the downloaded photo to a file', async () => {
  const uri = await savePhoto('first.jpg');

  expect(await new File(uri).text()).toBe('jpeg');
});

it('returns a saved photo without a request', async () => {
  const uri = await savePhoto('first.jpg');
  fetchMock.mockRejectedValue(new Error('Offline'));

  expect(await savePhoto('first.jpg')).toBe(uri);
});

it('deletes the previous photo when a new one is saved', async () => {
  const previousUri = await savePhoto('first.jpg');

  await savePhoto('second.jpg');

  expect(new File(previousUri).exists).toBe(false);
});

it('does not save an error page', async () => {
  fetchMock.mockResolvedValue(new Response('Not Found', { status: 404 }));

  await expect(savePhoto('first.jpg')).rejects.toThrow('status 404');
});

it('deletes the photo on clear', async () => {
  const uri = await savePhoto('first.jpg');

  await photoStorage.clear();

  expect(new File(uri).exists).toBe(false);
});
