import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../lib/fields.ts';
import { answerAuthorization, listOwnAuthorizations } from './ownAuthorizations.ts';
import { representativeAuthorizationSchema, representativeListSchema } from './schemas.ts';

export const representativeRoutes = [
  defineRoute({
    operationId: 'listOwnAuthorizations',
    summary: "Claim and list the authorizations issued to the caller's address",
    method: 'get',
    path: '/authorizations',
    access: 'user',
    response: representativeListSchema,
    handle: async ({ context, caller }) => ({
      items: await listOwnAuthorizations(context, caller.user),
    }),
  }),
  defineRoute({
    operationId: 'acceptAuthorization',
    summary: 'Accept a pending authorization',
    method: 'post',
    path: '/authorizations/:id/accept',
    access: 'user',
    params: idParamsSchema,
    response: representativeAuthorizationSchema,
    errors: ['not_found', 'invalid_transition'],
    handle: ({ context, caller, params }) =>
      answerAuthorization(context, caller.user, params.id, 'accept'),
  }),
  defineRoute({
    operationId: 'rejectAuthorization',
    summary: 'Reject a pending authorization',
    method: 'post',
    path: '/authorizations/:id/reject',
    access: 'user',
    params: idParamsSchema,
    response: representativeAuthorizationSchema,
    errors: ['not_found', 'invalid_transition'],
    handle: ({ context, caller, params }) =>
      answerAuthorization(context, caller.user, params.id, 'reject'),
  }),
];
