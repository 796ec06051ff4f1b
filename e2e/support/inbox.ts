import { expect } from '@playwright/test';

import { getUrl } from './urls';

export type Mail = { id: string; subject: string; text: string; html: string; read: boolean };

const CODE_SUBJECT = /^\d{6} is your Sentby code$/;

/** Returns all mail that `email` has received so far, oldest first. */
export async function listMail(email: string): Promise<Mail[]> {
  const query = new URLSearchParams({ 'to.address': email });
  const response = await fetch(getUrl('inbox', `/api/email?${query}`));
  return response.json();
}

/** Waits for an unread mail to `email` whose subject matches `subject`, and marks it as read. */
export async function readNextMail(email: string, subject: RegExp = /./): Promise<Mail> {
  async function findUnreadId(): Promise<string | undefined> {
    return (await listMail(email)).find((mail) => !mail.read && subject.test(mail.subject))?.id;
  }

  await expect
    .poll(findUnreadId, {
      message: `Expected mail to ${email} with subject ${subject}`,
      intervals: [100],
    })
    .toBeDefined();
  const response = await fetch(getUrl('inbox', `/api/email/${await findUnreadId()}`));
  return response.json();
}

export async function readNextCode(email: string): Promise<string> {
  const { subject } = await readNextMail(email, CODE_SUBJECT);
  return subject.replace(/\D/g, '');
}
