import { File, Paths } from 'expo-file-system';

import { photoStorage } from '@/lib/device/native/photoStorage';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const JPEG = Uint8Array.of(0xff, 0xd8, 1, 2, 3, 0xff, 0xd9);
const TRUNCATED_JPEG = JPEG.slice(0, 4);
const MEDIA_URL = 'https://sentby.example/media';

const fetchMock = jest.spyOn(globalThis, 'fetch');

function savePhoto(key, signal = new AbortController().signal) {
  return photoStorage.save(`${MEDIA_URL}/${key}`, signal);
}

function getSavedFile(key) {
  return new File(Paths.document, 'profile-photo', key);
}

beforeEach(async () => {
  fetchMock.mockImplementation(async () => new Response(JPEG));
  await photoStorage.clear();
});

it('writes the downloaded photo to a file', async () => {
  const uri = await savePhoto('first.jpg');

  expect([...(await new File(uri).bytes())]).toEqual([...JPEG]);
});

it('returns a saved photo without a request', async () => {
  const uri = await savePhoto('first.jpg');
  fetchMock.mockRejectedValue(new Error('Offline'));

  expect(await savePhoto('first.jpg')).toBe(uri);
});

it('prunes the photos that are not kept', async () => {
  await savePhoto('first.jpg');
  await savePhoto('second.jpg');

  await photoStorage.prune([`${MEDIA_URL}/first.jpg`]);

  expect(getSavedFile('first.jpg').exists).toBe(true);
  expect(getSavedFile('second.jpg').exists).toBe(false);
});

it('does not save a truncated download', async () => {
  fetchMock.mockResolvedValue(new Response(TRUNCATED_JPEG));

  await expect(savePhoto('first.jpg')).rejects.toThrow('ended after 4 bytes');

  expect(getSavedFile('first.jpg').exists).toBe(false);
});

it('does not save a download that resolves after it was aborted', async () => {
  const controller = new AbortController();
  const saving = savePhoto('first.jpg', controller.signal);

  controller.abort();

  await expect(saving).rejects.toThrow('aborted');
  expect(getSavedFile('first.jpg').exists).toBe(false);
});

describe('a photo that 1.0.0 saved', () => {
  function writeSavedFile(bytes) {
    const file = getSavedFile('first.jpg');
    file.create({ intermediates: true });
    file.write(bytes);
    return file;
  }

  it('opens offline', async () => {
    const file = writeSavedFile(JPEG);
    fetchMock.mockRejectedValue(new Error('Offline'));

    expect(await savePhoto('first.jpg')).toBe(file.uri);
  });

  it('is replaced if it is truncated', async () => {
    writeSavedFile(TRUNCATED_JPEG);

    await savePhoto('first.jpg');

    expect(getSavedFile('first.jpg').size).toBe(JPEG.length);
  });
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
