// The API answers alike for known and unknown addresses. These mails tell the owner which applies.
import type { Context } from '../../context.ts';
import type { MailKind } from '../mail/queue.ts';
import type { MailContent } from '../mail/render.ts';
import type { CodeKey } from './codeQueries.ts';
import { CODE_LIFETIME, prepareCode } from './codes.ts';
import { findUserByEmail } from './userQueries.ts';

const FOOTNOTE = 'If you didn’t ask for this, you can ignore this email. Nothing has changed.';

const ACCOUNT_EXISTS_CONTENT: MailContent = {
  subject: 'You already have a Sentby account',
  heading: 'You already have an account',
  paragraphs: [
    'There’s no need to sign up again with this address. Go back to Sentby and sign in.',
    'If you don’t remember your password, choose “Forgot password?” or “Email me a code”.',
  ],
  footnote: FOOTNOTE,
};

const NO_ACCOUNT_CONTENT: MailContent = {
  subject: 'You don’t have a Sentby account yet',
  heading: 'No account for this address',
  paragraphs: [
    'We were asked for a sign-in code, but no Sentby account uses this address.',
    'Go back to Sentby and choose “Create an account”, or sign in with the address you used before.',
  ],
  footnote: FOOTNOTE,
};

/** The code is generated here, at delivery, so that no queued job holds one. */
async function composeCodeMail(
  context: Context,
  key: CodeKey,
  heading: string,
): Promise<MailContent> {
  const code = await prepareCode(context, key);
  return {
    subject: `${code} is your Sentby code`,
    heading,
    paragraphs: [
      `Enter this code in Sentby. It works once, for ${CODE_LIFETIME.minutes} minutes. Don’t share it with anyone.`,
    ],
    code,
    footnote: FOOTNOTE,
  };
}

export const signUpMail: MailKind = {
  taskName: 'send_sign_up_mail',
  priority: 'high',
  async composeMail(context, { recipient }) {
    const user = await findUserByEmail(context.database, recipient);
    if (!user) return null;
    if (user.emailVerified) return ACCOUNT_EXISTS_CONTENT;
    return composeCodeMail(context, { userId: user.id, purpose: 'sign_in' }, 'Confirm your email');
  },
};

export const signInMail: MailKind = {
  taskName: 'send_sign_in_mail',
  priority: 'high',
  async composeMail(context, { recipient }) {
    const user = await findUserByEmail(context.database, recipient);
    if (!user) return NO_ACCOUNT_CONTENT;
    return composeCodeMail(context, { userId: user.id, purpose: 'sign_in' }, 'Here’s your code');
  },
};

export const reauthenticationMail: MailKind = {
  taskName: 'send_reauthentication_mail',
  priority: 'high',
  async composeMail(context, { recipient }) {
    const user = await findUserByEmail(context.database, recipient);
    if (!user) return null;
    const key: CodeKey = { userId: user.id, purpose: 'reauthentication' };
    return {
      ...(await composeCodeMail(context, key, 'Confirm it’s you')),
      footnote:
        'This code lets someone signed in as you invite or remove admins, or remove your company. If you didn’t ask for it, change your password now: that signs them out.',
    };
  },
};
