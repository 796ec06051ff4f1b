import { createTransport } from 'nodemailer';
import type { Config } from '../config.ts';
import { SmtpError } from './smtpError.ts';

export const SMTP_CONNECTION_COUNT = 6;
const CONNECT_TIMEOUT_MS = 10_000;
// A relay may scan a message before it acknowledges it, and a retry would deliver it again.
const REPLY_TIMEOUT_MS = 120_000;
const IDLE_TIMEOUT_MS = 10_000;

export interface MailMessage {
  to: string;
  subject: string;
  html: string;
  text: string;
  inlineImages: { cid: string; path: string }[];
}

export type DeliveryStatus = 'sent' | 'failed';

export interface MailTransport {
  /** Rejects with an `SmtpError` unless the relay accepts the message. */
  sendMail(message: MailMessage): Promise<void>;
  closeConnections(): void;
}

export function createSmtpTransport({ smtpUrl, mailFrom, publicUrl }: Config): MailTransport {
  const transporter = createTransport({
    url: smtpUrl,
    // The name in EHLO. Without a fully qualified host name, the default is [127.0.0.1].
    name: new URL(publicUrl).hostname,
    pool: true,
    maxConnections: SMTP_CONNECTION_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: REPLY_TIMEOUT_MS,
  });

  return {
    async sendMail({ inlineImages, ...message }) {
      try {
        await transporter.sendMail({ ...message, from: mailFrom, attachments: inlineImages });
      } catch (error) {
        throw new SmtpError(error);
      }
    },
    closeConnections: () => transporter.close(),
  };
}
