import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach } from 'vitest';
import { listenOnFreePort, LOOPBACK_ADDRESS } from '../../dev/loopback.ts';

export type ReceivedMail = ParsedMail & { recipients: string[]; ehloName: string };

/** The messages that the SMTP server has accepted during the current test. */
export const inbox: ReceivedMail[] = [];
/** The reply code with which the SMTP server refuses a recipient. */
export const smtpRefusalCodes = new Map<string, number>();
/** The whole reply, such as `550 5.4.5 Quota exceeded`, with which it refuses every such command. */
export const smtpRefusalReplies = new Map<'MAIL FROM' | 'RCPT TO' | 'DATA', string>();

function createRefusal(reply: string | undefined): Error | null {
  if (!reply) return null;
  return Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });
}

const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onMailFrom(_address, _session, callback) {
    callback(createRefusal(smtpRefusalReplies.get('MAIL FROM')));
  },
  onRcptTo({ address }, _session, callback) {
    const replyCode = smtpRefusalCodes.get(address);
    const reply = replyCode ? `${replyCode} Refused ${address}` : smtpRefusalReplies.get('RCPT TO');
    callback(createRefusal(reply));
  },
  async onData(stream, { envelope, hostNameAppearsAs }, callback) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    const mail = await simpleParser(stream, { keepCidLinks: true });
    const refusal = createRefusal(smtpRefusalReplies.get('DATA'));
    if (!refusal) inbox.push({ ...mail, recipients, ehloName: hostNameAppearsAs });
    callback(refusal);
  },
});

export const smtpUrl = `smtp://${LOOPBACK_ADDRESS}:${await listenOnFreePort(smtpServer.server)}`;

export function listMail(recipient: string): ReceivedMail[] {
  return inbox.filter((mail) => mail.recipients.includes(recipient));
}

beforeEach(() => {
  inbox.length = 0;
  smtpRefusalCodes.clear();
  smtpRefusalReplies.clear();
});

afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
