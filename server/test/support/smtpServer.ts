import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach } from 'vitest';
import { listenOnFreePort, LOOPBACK_ADDRESS } from '../../dev/loopback.ts';

export type ReceivedMail = ParsedMail & { recipients: string[] };

/** The messages that the SMTP server has accepted during the current test. */
export const inbox: ReceivedMail[] = [];
/** The reply code with which the SMTP server refuses a recipient. */
export const smtpRefusalCodes = new Map<string, number>();

const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo({ address }, _session, callback) {
    const responseCode = smtpRefusalCodes.get(address);
    callback(
      responseCode ? Object.assign(new Error(`Refused ${address}`), { responseCode }) : null,
    );
  },
  async onData(stream, { envelope }, callback) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    inbox.push({ ...(await simpleParser(stream, { keepCidLinks: true })), recipients });
    callback();
  },
});

export const smtpUrl = `smtp://${LOOPBACK_ADDRESS}:${await listenOnFreePort(smtpServer.server)}`;

export function listMail(recipient: string): ReceivedMail[] {
  return inbox.filter((mail) => mail.recipients.includes(recipient));
}

beforeEach(() => {
  inbox.length = 0;
  smtpRefusalCodes.clear();
});

afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
