import { describe, expect, it } from 'vitest';
import {
  countMediaFiles,
  createCompany,
  createImage,
  downloadMedia,
  hasMediaFile,
  expectError,
  expectFieldErrors,
  JPEG_IMAGE,
  requestAs,
  runConcurrently,
  uploadLogo,
  uploadPhoto,
} from '../support/index.ts';

const ONE_MEGABYTE = 1024 * 1024;

const UNSUPPORTED_FILES = [
  ['text', Buffer.from('This is not an image.')],
  ['an empty file', Buffer.alloc(0)],
  ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['GIF', await createImage().gif().toBuffer()],
  ['a truncated JPEG', (await createImage(800, 800).jpeg().toBuffer()).subarray(0, 1500)],
  ['a truncated PNG', (await createImage(800, 800).png().toBuffer()).subarray(0, 1500)],
  ['more than 25 megapixels', await createImage(5001, 5000).jpeg().toBuffer()],
] as const;

// Decoders ignore the bytes after a JPEG's end marker.
function createJpegOfSize(byteCount) {
  return Buffer.concat([JPEG_IMAGE], byteCount);
}

describe.each([
  { path: '/me/photo', ownerPath: '/me', field: 'photo_url', uploadImage: uploadPhoto },
  { path: '/company/logo', ownerPath: '/company', field: 'logo_url', uploadImage: uploadLogo },
])('$path', ({ path, ownerPath, field, uploadImage }) => {
  async function fetchImageUrl(user) {
    return (await requestAs(user).get(ownerPath)).body[field];
  }

  async function createUserWithImage() {
    const { admin } = await createCompany();
    const response = await uploadImage(admin).expect(200);
    return { user: admin, url: response.body[field] };
  }

  it('serves the uploaded image without sign-in', async () => {
    const { user } = await createUserWithImage();

    const response = await downloadMedia(await fetchImageUrl(user));

    expect(response.type).toMatch(/^image\//);
  });

  it('gives a replacement a new URL and deletes the previous image', async () => {
    const { user, url } = await createUserWithImage();

    await uploadImage(user);

    expect(hasMediaFile(url)).toBe(false);
    expect((await downloadMedia(await fetchImageUrl(user))).status).toBe(200);
  });

  it('deletes a removed image', async () => {
    const { user, url } = await createUserWithImage();

    await requestAs(user).delete(path).expect(200);

    expect(await fetchImageUrl(user)).toBeNull();
    expect(hasMediaFile(url)).toBe(false);
  });

  it('accepts a removal when there is no image', async () => {
    const { admin } = await createCompany();

    expect((await requestAs(admin).delete(path)).status).toBe(200);
  });

  it('keeps one file after concurrent uploads', async () => {
    const { user } = await createUserWithImage();
    const fileCount = await countMediaFiles();

    await runConcurrently(2, () => uploadImage(user).expect(200));

    expect(await countMediaFiles()).toBe(fileCount);
    expect((await downloadMedia(await fetchImageUrl(user))).status).toBe(200);
  });

  it('accepts exactly 1 MB', async () => {
    const { admin } = await createCompany();

    expect((await uploadImage(admin, createJpegOfSize(ONE_MEGABYTE))).status).toBe(200);
  });

  it('refuses more than 1 MB and keeps the previous image', async () => {
    const { user, url } = await createUserWithImage();

    const response = await uploadImage(user, createJpegOfSize(ONE_MEGABYTE + 1));

    expectError(response, 413, 'payload_too_large');
    expect(await fetchImageUrl(user)).toBe(url);
  });

  it.each(UNSUPPORTED_FILES)('refuses %s and keeps the previous image', async (_name, content) => {
    const { user, url } = await createUserWithImage();

    const response = await uploadImage(user, content);

    expectError(response, 415, 'unsupported_image');
    expect(await fetchImageUrl(user)).toBe(url);
    expect((await downloadMedia(url)).status).toBe(200);
  });

  it('refuses a part with another name than file', async () => {
    const { admin } = await createCompany();

    const response = await requestAs(admin).put(path).attach('image', JPEG_IMAGE, 'image.jpg');

    expectError(response, 400, 'validation_failed');
  });

  it('refuses a request without a file', async () => {
    const { admin } = await createCompany();

    expectFieldErrors(await requestAs(admin).put(path), { file: 'required' });
  });
});
