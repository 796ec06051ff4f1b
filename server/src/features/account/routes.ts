import { defineRoute } from '../../http/route.ts';
import { deleteAccount } from './service.ts';

export const accountRoutes = [
  defineRoute({
    operationId: 'deleteAccount',
    summary: "Delete the caller's account and revoke their pending and active authorizations",
    method: 'delete',
    path: '/account',
    access: 'user',
    status: 204,
    errors: ['last_company_admin', 'media_unavailable'],
    handle: ({ context, caller }) => deleteAccount(context, caller),
  }),
];
