import { describe, expect, it } from 'vitest';
import {
  createCompany,
  downloadMedia,
  expectError,
  JPEG_IMAGE,
  requestAs,
  startInstance,
} from '../support/index.ts';

// A path below a regular file is unwritable even for root, which ignores file modes.
const UNWRITABLE_DIRECTORY = `${import.meta.filename}/media`;

describe('an unwritable media directory', () => {
  it.each([
    ['/me/photo', '/me', 'photo_url'],
    ['/company/logo', '/company', 'logo_url'],
  ])('fails an upload to %s and keeps the previous image', async (path, ownerPath, field) => {
    const { admin } = await createCompany();
    const { body: owner } = await requestAs(admin).put(path).attach('file', JPEG_IMAGE, 'old.jpg');
    const instance = await startInstance({ MEDIA_DIRECTORY: UNWRITABLE_DIRECTORY });

    const response = await requestAs(admin, { instance })
      .put(path)
      .attach('file', JPEG_IMAGE, 'new.jpg');

    expectError(response, 503, 'media_unavailable');
    expect((await requestAs(admin).get(ownerPath)).body).toEqual(owner);
    expect((await downloadMedia(owner[field])).status).toBe(200);
  });
});
