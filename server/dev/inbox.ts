import { MailDev } from 'maildev';
import { LOOPBACK_ADDRESS } from './loopback.ts';

export interface Inbox {
  smtpUrl: string;
  webUrl: string;
}

export async function startInbox(webPort: number, mailDirectory: string): Promise<Inbox> {
  const { smtp } = await new MailDev({
    ip: LOOPBACK_ADDRESS,
    smtp: 0,
    webIp: LOOPBACK_ADDRESS,
    web: webPort,
    mailDirectory,
    silent: true,
  }).start();

  return {
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${smtp.getAddress().port}`,
    webUrl: `http://${LOOPBACK_ADDRESS}:${webPort}`,
  };
}
