import { defineRoute } from '../../../http/route.ts';
import { BULK_CHANGE_LIMITS } from '../../../http/userLimits.ts';
import { idParamsSchema } from '../../../lib/fields.ts';
import { bulkResultSchema, companyAuthorizationSchema } from '../schemas.ts';
import { changeAuthorization, changeAuthorizations } from './apply.ts';
import { editRow, setExpiry } from './edit.ts';
import { revokeRows } from './revoke.ts';
import { bulkExpirySchema, bulkRevokeSchema, editSchema, revokeSchema } from './schemas.ts';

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
      changeAuthorization(context, caller, params.id, (scope) => revokeRows(scope, body.reason)),
  }),
  defineRoute({
    operationId: 'changeExpiry',
    summary: 'Change the name, role or expiry of a pending or active authorization',
    method: 'patch',
    path: '/company/authorizations/:id',
    access: 'admin',
    params: idParamsSchema,
    body: editSchema,
    response: companyAuthorizationSchema,
    errors: ['not_found', 'invalid_transition', 'duplicate_authorization', 'daily_email_limit'],
    handle: ({ context, caller, params, body }) =>
      changeAuthorization(context, caller, params.id, (scope) => editRow(scope, body)),
  }),
  defineRoute({
    operationId: 'revokeAuthorizations',
    summary: 'Revoke many authorizations in one transaction',
    method: 'post',
    path: '/company/bulk/revoke',
    access: 'admin',
    allowsSuspendedCompany: true,
    userLimits: BULK_CHANGE_LIMITS,
    body: bulkRevokeSchema,
    response: bulkResultSchema,
    errors: ['not_found'],
    handle: ({ context, caller, body }) =>
      changeAuthorizations(context, context.revocationDatabase, caller, body, (scope) =>
        revokeRows(scope, body.reason),
      ),
  }),
  defineRoute({
    operationId: 'changeExpiries',
    summary: 'Change the expiry of many authorizations in one transaction',
    method: 'post',
    path: '/company/bulk/expiry',
    access: 'admin',
    userLimits: BULK_CHANGE_LIMITS,
    body: bulkExpirySchema,
    response: bulkResultSchema,
    errors: ['not_found'],
    handle: ({ context, caller, body }) =>
      changeAuthorizations(context, context.bulkDatabase, caller, body, (scope) =>
        setExpiry(scope, body.expires_at, body.extend_only),
      ),
  }),
];
