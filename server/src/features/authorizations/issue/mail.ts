import { DateTime } from 'luxon';
import type { Config } from '../../../config.ts';
import type { MailKind } from '../../mail/queue.ts';
import { describeWebsite, type MailContent } from '../../mail/render.ts';
import { findMailFields } from '../mailFields.ts';
import { updateAuthorizations } from '../queries.ts';

/** In UTC, because the recipient's time zone is unknown. */
function describeExpiry(expiresAt: Date | null): string {
  if (!expiresAt) return 'No end date';
  return DateTime.fromJSDate(expiresAt, { zone: 'utc' }).toFormat("d MMM yyyy, HH:mm 'UTC'", {
    locale: 'en',
  });
}

function listAppLinks({ iosAppUrl, androidAppUrl }: Config): MailContent['links'] {
  const links = [];
  if (iosAppUrl) links.push({ label: 'Get it for iPhone', url: iosAppUrl });
  if (androidAppUrl) links.push({ label: 'Get it for Android', url: androidAppUrl });
  return links;
}

export const issueMail: MailKind = {
  taskName: 'send_issue_mail',
  priority: 'normal',
  async composeMail({ database, clock, config }, { recipient, resourceId }) {
    const fields = await findMailFields(database, resourceId, clock.now());
    if (!fields?.isOpen) return null;
    return {
      subject: `${fields.companyName} sent you an authorization`,
      heading: 'You have a new authorization',
      paragraphs: [
        `Hello ${fields.repName},`,
        `${fields.companyName} wants you to represent them. Accept, and you get a card that lets anyone check who sent you.`,
      ],
      details: [
        { label: 'Company', value: fields.companyName },
        { label: 'Website', value: describeWebsite(fields.verifiedDomain) },
        { label: 'Role', value: fields.role },
        { label: 'Expires', value: describeExpiry(fields.expiresAt) },
        { label: 'Authorization ID', value: fields.publicId },
      ],
      steps: [
        'Get the Sentby app from the App Store or Google Play.',
        `On the Account tab, create an account with ${recipient}, or sign in if you have one.`,
        'Open Authorizations and tap Accept.',
      ],
      links: listAppLinks(config),
      footnote: 'If you don’t work with this company, ignore this email or reject it in the app.',
    };
  },
  recordDelivery: ({ database, clock }, { resourceId }, emailStatus) =>
    updateAuthorizations(database, [{ id: resourceId }], {
      emailStatus,
      emailFailedAt: emailStatus === 'failed' ? clock.now() : null,
    }),
};
