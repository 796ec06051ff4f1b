import { createTransport } from 'nodemailer';
import { z } from 'zod';

const CONNECT_TIMEOUT_MS = 10_000;
const INACTIVITY_TIMEOUT_MS = 20_000;

export interface MailMessage {
  to: string;
  subject: string;
  html: string;
  text: string;
  inlineImages: { cid: string; path: string }[];
}

export type DeliveryStatus = 'sent' | 'failed';

export interface MailTransport {
  /** Resolves to `failed` on a permanent refusal, and rejects when a retry may succeed. */
  sendMail(message: MailMessage): Promise<DeliveryStatus>;
}

// A 5xx reply to AUTH or MAIL FROM is a configuration fault, so it is retried until corrected.
const permanentRefusalSchema = z.object({
  command: z.enum(['RCPT TO', 'DATA']),
  responseCode: z.number().min(500),
});

export function createSmtpTransport(smtpUrl: string, from: string): MailTransport {
  const transporter = createTransport({
    url: smtpUrl,
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: INACTIVITY_TIMEOUT_MS,
  });

  return {
    async sendMail({ inlineImages, ...message }) {
      try {
        await transporter.sendMail({ ...message, from, attachments: inlineImages });
        return 'sent';
      } catch (error) {
        if (permanentRefusalSchema.safeParse(error).success) return 'failed';
        throw error;
      }
    },
  };
}
