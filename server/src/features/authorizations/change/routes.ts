import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../lib/fields.ts';
import { companyAuthorizationSchema } from '../schemas.ts';
import { changeAuthorization, changeAuthorizations } from './change.ts';
import {
  bulkExpirySchema,
  bulkResultSchema,
  bulkRevokeSchema,
  expirySchema,
  revokeSchema,
} from './schemas.ts';

export const lifecycleRoutes = [
  defineRoute({
    operationId: 'revokeAuthorization',
    summary: 'Revoke a pending or active authorization and email the representative',
    method: 'post',
    path: '/authorizations/:id/revoke',
    access: 'admin',
    allowsSuspendedCompany: true,
    params: idParamsSchema,
    body: revokeSchema,
    response: companyAuthorizationSchema,
    errors: ['not_found', 'invalid_transition'],
    handle: ({ context, caller, params, body }) =>
      changeAuthorization(context, caller, params.id, { action: 'revoke', reason: body.reason }),
  }),
  defineRoute({
    operationId: 'changeExpiry',
    summary: 'Change the expiry of a pending or active authorization',
    method: 'patch',
    path: '/company/authorizations/:id',
    access: 'admin',
    params: idParamsSchema,
    body: expirySchema,
    response: companyAuthorizationSchema,
    errors: ['not_found', 'invalid_transition'],
    handle: ({ context, caller, params, body: { expires_at: expiresAt } }) =>
      changeAuthorization(context, caller, params.id, { action: 'edit', expiresAt }),
  }),
  defineRoute({
    operationId: 'revokeAuthorizations',
    summary: 'Revoke many authorizations in one transaction',
    method: 'post',
    path: '/company/bulk/revoke',
    access: 'admin',
    allowsSuspendedCompany: true,
    body: bulkRevokeSchema,
    response: bulkResultSchema,
    errors: ['not_found'],
    handle: ({ context, caller, body }) =>
      changeAuthorizations(context, caller, body.ids, { action: 'revoke', reason: body.reason }),
  }),
  defineRoute({
    operationId: 'changeExpiries',
    summary: 'Change the expiry of many authorizations in one transaction',
    method: 'post',
    path: '/company/bulk/expiry',
    access: 'admin',
    body: bulkExpirySchema,
    response: bulkResultSchema,
    errors: ['not_found'],
    handle: ({ context, caller, body: { ids, expires_at: expiresAt } }) =>
      changeAuthorizations(context, caller, ids, { action: 'edit', expiresAt }),
  }),
];
