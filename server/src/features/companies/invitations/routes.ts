import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../lib/fields.ts';
import { invitationSchema } from '../admins/schemas.ts';
import { companySchema } from '../profile/schemas.ts';
import {
  acceptInvitation,
  inviteAdmin,
  listReceivedInvitations,
  removeInvitation,
} from './invitations.ts';
import { invitationInputSchema, receivedInvitationListSchema } from './schemas.ts';

export const invitationRoutes = [
  defineRoute({
    operationId: 'inviteAdmin',
    summary: 'Invite an address to administer the company',
    method: 'post',
    path: '/company/invitations',
    access: 'admin',
    body: invitationInputSchema,
    status: 201,
    response: invitationSchema,
    errors: [
      'reauthentication_required',
      'already_company_admin',
      'resend_cooldown',
      'daily_email_limit',
    ],
    handle: ({ context, caller, body }) => inviteAdmin(context, caller, body.email),
  }),
  defineRoute({
    operationId: 'cancelInvitation',
    summary: "Cancel one of the company's invitations",
    method: 'delete',
    path: '/company/invitations/:id',
    access: 'admin',
    params: idParamsSchema,
    status: 204,
    errors: ['not_found'],
    handle: ({ context, caller, params }) =>
      removeInvitation(context.database, { companyId: caller.company.id }, params.id),
  }),
  defineRoute({
    operationId: 'listReceivedInvitations',
    summary: "List the open invitations to the caller's address",
    method: 'get',
    path: '/me/invitations',
    access: 'user',
    response: receivedInvitationListSchema,
    handle: async ({ context, caller }) => ({
      items: await listReceivedInvitations(context, caller.user.email),
    }),
  }),
  defineRoute({
    operationId: 'acceptInvitation',
    summary: 'Accept an invitation and become an admin',
    method: 'post',
    path: '/me/invitations/:id/accept',
    access: 'user',
    params: idParamsSchema,
    response: companySchema,
    errors: ['not_found', 'already_company_admin'],
    handle: ({ context, caller, params }) => acceptInvitation(context, caller.user, params.id),
  }),
  defineRoute({
    operationId: 'declineInvitation',
    summary: 'Decline an invitation',
    method: 'delete',
    path: '/me/invitations/:id',
    access: 'user',
    params: idParamsSchema,
    status: 204,
    errors: ['not_found'],
    handle: ({ context, caller, params }) =>
      removeInvitation(context.database, { email: caller.user.email }, params.id),
  }),
];
