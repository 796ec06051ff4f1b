import type { MailKind } from '../../mail/queue.ts';
import { findMailFields, listMailDetails } from '../mailFields.ts';

export const photoDeclinedMail: MailKind = {
  taskName: 'send_photo_declined_mail',
  priority: 'normal',
  async composeMail({ database, clock }, { resourceId }) {
    const fields = await findMailFields(database, resourceId, clock.now());
    if (!fields?.isOpen || fields.photoStatus === 'visible') return null;
    const shown = fields.hasVisiblePhoto ? 'still see your earlier photo' : 'see your initials';
    const isAnotherWaiting = fields.photoStatus === 'pending_review';
    return {
      subject: `${fields.companyName} declined your photo`,
      heading: 'Your photo was declined',
      paragraphs: [
        `Hello ${fields.repName},`,
        `${fields.companyName} has declined a photo of yours. Your card still works, and people who check it ${shown} until the company approves ${isAnotherWaiting ? 'your newer one' : 'a new one'}.`,
      ],
      details: listMailDetails(fields),
      steps: isAnotherWaiting
        ? undefined
        : [
            'Open the Sentby app and go to the Account tab.',
            'Tap Edit profile and add a clear, recent photo of your face.',
          ],
      footnote: 'If you don’t know why it was declined, ask the company.',
    };
  },
};
