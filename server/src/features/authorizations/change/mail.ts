import type { MailKind } from '../../mail/queue.ts';
import { findMailFields } from '../mailFields.ts';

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
      details: [
        { label: 'Company', value: fields.companyName },
        { label: 'Role', value: fields.role },
        { label: 'Authorization ID', value: fields.publicId },
      ],
      footnote: 'If you didn’t expect this, ask the company. They can issue a new one.',
    };
  },
};
