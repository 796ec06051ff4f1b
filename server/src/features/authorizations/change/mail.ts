import type { MailKind } from '../../mail/queue.ts';
import { findMailFields, listMailDetails } from '../mailFields.ts';

// The revoke reason is omitted, because it is for the company's admins only.
export const revokeMail: MailKind = {
  taskName: 'send_revoke_mail',
  priority: 'normal',
  async composeMail({ database, clock }, { resourceId }) {
    const fields = await findMailFields(database, resourceId, clock.now());
    if (!fields) return null;
    return {
      subject: `${fields.companyName} revoked your authorization`,
      heading: 'Your authorization was revoked',
      paragraphs: [
        `Hello ${fields.repName},`,
        `${fields.companyName} has ended this authorization. Anyone who checks it now sees “Revoked”.`,
      ],
      details: listMailDetails(fields),
      footnote: 'If you didn’t expect this, ask the company. They can issue a new one.',
    };
  },
};

export const correctionMail: MailKind = {
  taskName: 'send_correction_mail',
  priority: 'normal',
  async composeMail({ database, clock }, { resourceId }) {
    const fields = await findMailFields(database, resourceId, clock.now());
    if (!fields?.isOpen) return null;
    return {
      subject: `${fields.companyName} updated your authorization`,
      heading: 'Your authorization was updated',
      paragraphs: [
        `Hello ${fields.repName},`,
        `${fields.companyName} has changed your name or role. Your ID stays the same, and people who check it now see this:`,
      ],
      details: [{ label: 'Name', value: fields.repName }, ...listMailDetails(fields)],
      footnote: 'You don’t need to do anything. If something here is wrong, ask the company.',
    };
  },
};
