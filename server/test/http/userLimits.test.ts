import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { EXPORT_LIMITS, IMAGE_UPLOAD_LIMITS, IMPORT_LIMITS } from '../../src/http/userLimits.ts';
import { runImageTask } from '../../src/lib/cpuLimit.ts';
import {
  context,
  createCompany,
  createImage,
  createUser,
  defaultInstance,
  expectError,
  generateEmail,
  PASSWORD,
  requestAs,
  runConcurrently,
  signInWithPassword,
  startInstance,
  uploadLogo,
  uploadPhoto,
} from '../support/index.ts';

const STAFF_LIST = Buffer.from('Name,Email,Role\nMaya Okafor,maya@example.test,Technician');

function importStaffList(admin) {
  return requestAs(admin)
    .post('/company/imports')
    .field({ dry_run: true, time_zone: 'UTC' })
    .attach('file', STAFF_LIST, 'staff.csv');
}

function exportAuthorizations(admin) {
  return requestAs(admin).get('/company/export');
}

function waitForTestEnd() {
  return new Promise<void>((resolve) => onTestFinished(() => resolve()));
}

function holdSlots({ concurrency }, userIds) {
  for (const userId of userIds) {
    void context.concurrencyLimiter.runTask(concurrency, userId, waitForTestEnd);
  }
}

/** Sends the headers of an upload, and none of its body. */
function startStalledUpload(user, instance = defaultInstance) {
  const upload = createHttpRequest(`${instance.url}/me/photo`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${user.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
      'Content-Length': 1000,
    },
  });
  upload.on('error', () => {}).flushHeaders();
  onTestFinished(() => void upload.destroy());
  return upload;
}

describe.each([
  ['a photo upload', uploadPhoto, IMAGE_UPLOAD_LIMITS],
  ['a logo upload', uploadLogo, IMAGE_UPLOAD_LIMITS],
  ['an import', importStaffList, IMPORT_LIMITS],
  ['an export', exportAuthorizations, EXPORT_LIMITS],
])('%s', (_name, sendRequest, limits) => {
  const { maxCount, maxCountPerUser } = limits.concurrency;

  it('is refused with Retry-After while every slot is taken', async () => {
    const { admin } = await createCompany();
    holdSlots(limits, Array.from({ length: maxCount }, generateEmail));

    const response = await sendRequest(admin);

    expectError(response, 503, 'server_busy');
    expect(response.headers['retry-after']).toBe('5');
  });

  it('is refused while its user holds their share of the slots', async () => {
    const { admin } = await createCompany();
    holdSlots(limits, Array(maxCountPerUser).fill(admin.id));

    expectError(await sendRequest(admin), 503, 'server_busy');
  });

  it('succeeds while another user holds their share of the slots', async () => {
    const { admin } = await createCompany();
    holdSlots(limits, Array(maxCountPerUser).fill('another user'));

    expect((await sendRequest(admin)).status).toBe(200);
  });

  it("is refused above its user's rate limit", async () => {
    const { admin } = await createCompany();
    for (let count = 1; count < limits.rate.maxCount; count++) {
      await context.rateLimiter.consumePoint(limits.rate, admin.id);
    }
    await sendRequest(admin).expect(200);

    expectError(await sendRequest(admin), 429, 'rate_limited');
  });
});

describe('stalled uploads', () => {
  /** Resolves when one of three is refused, so the other two hold the user's slots. */
  async function stallUploads(user) {
    const uploads = Array.from({ length: 3 }, () => startStalledUpload(user));
    const [refusal] = await Promise.any(uploads.map((upload) => once(upload, 'response')));
    return { uploads, refusal };
  }

  it('are refused before their body has arrived', async () => {
    const { refusal } = await stallUploads(await createUser());

    expect(refusal.statusCode).toBe(503);
  });

  it('free their slots when the client disconnects', async () => {
    const user = await createUser();
    const { uploads } = await stallUploads(user);

    for (const upload of uploads) upload.destroy();

    await expect.poll(async () => (await uploadPhoto(user)).status).toBe(200);
  });

  it('hold no slot when the client disconnects during authentication', async () => {
    const user = await createUser();
    const disconnectClient = (request, _response, next) => {
      request.once('close', next).socket.destroy();
    };
    const instance = await startInstance({}, { middleware: [disconnectClient] });
    const runTaskSpy = vi.spyOn(instance.context.concurrencyLimiter, 'runTask');

    startStalledUpload(user, instance);

    await expect.poll(() => runTaskSpy.mock.settledResults).toMatchObject([{ type: 'rejected' }]);
  });
});

describe('image work', () => {
  it('does not delay a password sign-in', async () => {
    const { email } = await createUser({ password: PASSWORD });
    const testEnd = waitForTestEnd();
    void runConcurrently(4, () => runImageTask(() => testEnd));

    expect((await signInWithPassword(email, PASSWORD)).status).toBe(200);
  });

  it.each([
    ['a PNG', createImage(5001, 5000).png(), 25_000_000],
    ['a JPEG', createImage(5001, 5000).jpeg(), 25_000_000],
    ['an interlaced PNG', createImage(2001, 2000).png({ progressive: true }), 4_000_000],
  ])(
    'is refused for %s above the pixel limit, which the error names',
    async (_name, image, limit) => {
      const response = await uploadPhoto(await createUser(), await image.toBuffer());

      expectError(response, 415, 'unsupported_image');
      expect(response.body.details).toEqual({ limit });
    },
  );

  it.each([
    [10_001, 1],
    [1, 10_001],
  ])('is refused for a PNG of %i×%i pixels, with the side limit', async (width, height) => {
    const upload = await createImage(width, height).png().toBuffer();

    const response = await uploadPhoto(await createUser(), upload);

    expectError(response, 415, 'unsupported_image');
    expect(response.body.details).toEqual({ side_limit: 10_000 });
  });
});
