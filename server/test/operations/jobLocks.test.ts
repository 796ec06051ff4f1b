import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createCompany,
  database,
  inbox,
  issueAuthorization,
  listQueuedJobs,
  runScheduledTask,
  startInstanceWithWorker,
} from '../support/index.ts';

async function queueLockedMail({ secondsAgo }) {
  const { body } = await issueAuthorization((await createCompany()).admin);
  await database.execute(sql`
    update graphile_worker._private_jobs
    set locked_by = 'other-instance', locked_at = now() - make_interval(secs => ${secondsAgo})
    where locked_at is null`);
  return body.rep_email;
}

async function getMailLockTime() {
  const jobs = await listQueuedJobs();
  return jobs.find(({ key }) => key?.includes('send_issue_mail'))?.locked_at?.getTime() ?? 0;
}

describe("a job's lock", () => {
  it.each([
    [20, 0],
    [70, 1],
  ])('that is %i seconds old lets its mail be sent %i times', async (secondsAgo, expectedCount) => {
    await queueLockedMail({ secondsAgo });

    await runScheduledTask('unlock_abandoned_jobs');

    expect(inbox).toHaveLength(expectedCount);
  });

  it("is released without those of the same instance's running jobs", async () => {
    const recipient = await queueLockedMail({ secondsAgo: 70 });
    await queueLockedMail({ secondsAgo: 0 });

    await runScheduledTask('unlock_abandoned_jobs');

    expect(inbox).toMatchObject([{ recipients: [recipient] }]);
  });

  it('is renewed while the job runs', async () => {
    const { context } = await startInstanceWithWorker();
    vi.spyOn(context.mailTransport, 'sendMail').mockReturnValue(
      new Promise((resolve) => onTestFinished(() => resolve())),
    );
    await issueAuthorization((await createCompany()).admin);
    await expect.poll(getMailLockTime).toBeGreaterThan(0);

    const firstLockTime = await getMailLockTime();

    await expect.poll(getMailLockTime).toBeGreaterThan(firstLockTime);
  });
});
