import { describe, expect, it } from 'vitest';
import {
  createCompany,
  expectAbsentFromLogs,
  fetchEmailStatus,
  inbox,
  issueAuthorization,
  logLines,
  runConcurrently,
  runQueuedJobs,
  skipRetryDelay,
  smtpRefusalReplies,
  smtpUrl,
  startInstance,
  startInstanceWithWorker,
  startProxy,
} from '../support/index.ts';

async function queueIssueMail() {
  const { admin } = await createCompany();
  const { body } = await issueAuthorization(admin).expect(201);
  return { fetchStatus: () => fetchEmailStatus(admin, body.id) };
}

describe('a refusal by the relay', () => {
  it.each([
    ['MAIL FROM', '550 5.4.5 Daily user sending limit exceeded'],
    ['MAIL FROM', '530 5.7.0 Authentication required'],
    ['RCPT TO', '550 5.4.5 Daily user sending limit exceeded'],
    ['RCPT TO', '554 5.7.1 <maya@example.test>: Relay access denied'],
    ['RCPT TO', '554 5.7.1 <maya@example.test>: Recipient address rejected: Access denied'],
    ['RCPT TO', '550 5.1.0 <no-reply@sentby.test>: Sender address rejected: User unknown'],
    ['RCPT TO', '553 5.1.8 Domain of the address does not exist'],
    ['RCPT TO', '550 relay not permitted'],
    ['RCPT TO', '550 Daily quota reached'],
    ['RCPT TO', '554 Transaction failed'],
    ['RCPT TO', '452 4.2.2 Mailbox full'],
    ['DATA', '554 Message rejected: Email address is not verified'],
    ['DATA', '550 The from address does not match a verified identity'],
  ] as const)('of %s with "%s" is retried', async (command, reply) => {
    const { fetchStatus } = await queueIssueMail();
    smtpRefusalReplies.set(command, reply);
    await runQueuedJobs();
    const statusAfterRefusal = await fetchStatus();

    smtpRefusalReplies.clear();
    await skipRetryDelay();
    await runQueuedJobs();

    expect([statusAfterRefusal, await fetchStatus()]).toEqual(['pending', 'sent']);
  });

  it.each([
    '550 5.1.1 <maya@example.test>: Recipient address rejected: User unknown in relay table',
    '553 5.1.3 Bad recipient address syntax',
    '556 5.1.10 Recipient address has null MX',
    '552 5.2.2 Mailbox over quota',
    '550 5.5.0 Mailbox unavailable',
    '550 No such user: author@relay.test',
  ])('of the recipient with "%s" is permanent', async (reply) => {
    const { fetchStatus } = await queueIssueMail();
    smtpRefusalReplies.set('RCPT TO', reply);

    await runQueuedJobs();

    expect(await fetchStatus()).toBe('failed');
  });

  it.each(['554 5.7.1', '550 5.1.1'])(
    'with %s is logged as its command and codes, without the address',
    async (codes) => {
      await startInstanceWithWorker();
      smtpRefusalReplies.set('RCPT TO', `${codes} Refused maya@example.test`);

      await queueIssueMail();

      await expect.poll(() => logLines.join('')).toContain(`RCPT TO ${codes}`);
      expectAbsentFromLogs('maya@example.test');
    },
  );
});

describe('the connection to the relay', () => {
  it('is reused for later mail', async () => {
    const proxy = await startProxy('SMTP_URL');
    const { context } = await startInstance({ SMTP_URL: proxy.url });
    await runConcurrently(3, queueIssueMail);

    await runQueuedJobs(context);

    expect(inbox).toHaveLength(3);
    expect(proxy.getConnectionCount()).toBe(1);
  });

  it.each([
    ['', 'sentby.test'],
    ['?name=mail.company.test', 'mail.company.test'],
  ])('with the SMTP_URL parameters "%s" says EHLO %s', async (parameters, ehloName) => {
    const { context } = await startInstance({ SMTP_URL: smtpUrl + parameters });
    await queueIssueMail();

    await runQueuedJobs(context);

    expect(inbox).toMatchObject([{ ehloName }]);
  });
});
