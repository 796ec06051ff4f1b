import type { MailKind } from '../../mail/queue.ts';
import { describeWebsite } from '../../mail/render.ts';
import { findReceivedInvitations, updateEmailStatus } from './queries.ts';

export const INVITATION_LIFETIME = { days: 7 };

export const invitationMail: MailKind = {
  taskName: 'send_invitation_mail',
  priority: 'normal',
  async composeMail({ database, clock, config }, { recipient, resourceId }) {
    const invitations = await findReceivedInvitations(database, recipient, clock.now());
    const invitation = invitations.find(({ id }) => id === resourceId);
    if (!invitation) return null;
    const { company } = invitation;
    return {
      subject: `You’re invited to manage ${company.name} on Sentby`,
      heading: 'You’re invited to be an admin',
      paragraphs: [
        `${invitation.inviterEmail} invited you to issue and revoke authorizations for ${company.name}.`,
        `To accept, open the dashboard and sign up or sign in with ${recipient}.`,
      ],
      details: [
        { label: 'Company', value: company.name },
        { label: 'Website', value: describeWebsite(company.verifiedDomain) },
      ],
      links: [{ label: 'Open the dashboard', url: `${config.publicUrl}/dashboard/` }],
      footnote: `The invitation lasts ${INVITATION_LIFETIME.days} days. If you didn’t expect it, you can ignore this email.`,
    };
  },
  recordDelivery: ({ database }, { resourceId }, status) =>
    updateEmailStatus(database, resourceId, status),
};
