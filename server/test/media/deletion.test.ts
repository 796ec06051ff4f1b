import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  clock,
  context,
  countMediaFiles,
  createCompany,
  createUser,
  database,
  downloadMedia,
  hasMediaFile,
  requestAs,
  runScheduledTask,
  uploadLogo,
  uploadPhoto,
} from '../support/index.ts';

/** Makes every transaction that changes `table` fail at its COMMIT, as a lost connection does. */
async function failCommits(table) {
  await database.execute(`
    create or replace function fail_commit() returns trigger language plpgsql
      as $$ begin raise connection_failure; end $$;
    create constraint trigger fail_commit after update or delete on ${table}
      initially deferred for each row execute function fail_commit()`);
  onTestFinished(async () => {
    await database.execute(`drop trigger fail_commit on ${table}`);
  });
}

async function createPhoto() {
  const user = await createUser();
  return { user, url: (await uploadPhoto(user)).body.photo_url };
}

async function createLogo() {
  const { admin } = await createCompany();
  return { user: admin, url: (await uploadLogo(admin)).body.logo_url };
}

describe.each([
  { path: '/me/photo', table: 'users', createImage: createPhoto },
  { path: '/account', table: 'users', createImage: createPhoto },
  { path: '/company/logo', table: 'companies', createImage: createLogo },
  { path: '/company', table: 'companies', createImage: createLogo },
])('DELETE $path', ({ path, table, createImage }) => {
  it('keeps the file when the commit fails', async () => {
    const { user, url } = await createImage();
    await failCommits(table);

    await requestAs(user).delete(path).expect(503);
    clock.advanceTime({ days: 1 });
    await runScheduledTask('sweep_images');

    expect((await downloadMedia(url)).status).toBe(200);
  });

  it('stops serving a file that it cannot delete', async () => {
    const { user, url } = await createImage();
    vi.spyOn(context.mediaStorage, 'deleteObject').mockRejectedValue(new Error('EROFS'));

    await requestAs(user).delete(path);

    expect((await downloadMedia(url)).status).toBe(404);
  });

  it('leaves a file that it cannot delete to the sweep, which retries', async () => {
    const { user, url } = await createImage();
    const deleteObject = vi.spyOn(context.mediaStorage, 'deleteObject');
    deleteObject.mockRejectedValue(new Error('EROFS'));
    await requestAs(user).delete(path);
    await runScheduledTask('sweep_images');
    deleteObject.mockRestore();

    await runScheduledTask('sweep_images');

    expect(hasMediaFile(url)).toBe(false);
  });
});

describe('the sweep', () => {
  it.each([
    ['users', uploadPhoto],
    ['companies', uploadLogo],
  ])('deletes the file of an upload whose commit to %s failed', async (table, uploadImage) => {
    const { admin } = await createCompany();
    await runScheduledTask('sweep_images');
    const fileCount = await countMediaFiles();
    await failCommits(table);
    await uploadImage(admin).expect(503);
    clock.advanceTime({ hours: 1 });

    await runScheduledTask('sweep_images');

    expect(await countMediaFiles()).toBe(fileCount);
  });

  it('keeps the file of an upload that is still under way', async () => {
    const { saveObject } = context.mediaStorage;
    vi.spyOn(context.mediaStorage, 'saveObject').mockImplementation(async (key, content) => {
      await saveObject(key, content);
      await runScheduledTask('sweep_images');
    });

    const { url } = await createPhoto();

    expect((await downloadMedia(url)).status).toBe(200);
  });
});
