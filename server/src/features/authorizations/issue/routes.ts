import { defineRoute } from '../../../http/route.ts';
import { BULK_CHANGE_LIMITS } from '../../../http/userLimits.ts';
import { idParamsSchema } from '../../../lib/fields.ts';
import { bulkIdsSchema, bulkResultSchema, companyAuthorizationSchema } from '../schemas.ts';
import { issueAuthorization } from './issue.ts';
import { resendIssueMail, resendIssueMails } from './resend.ts';
import { issueSchema } from './schemas.ts';

export const issuingRoutes = [
  defineRoute({
    operationId: 'issueAuthorization',
    summary: 'Issue a pending authorization and email the representative',
    method: 'post',
    path: '/authorizations',
    access: 'admin',
    body: issueSchema,
    status: 201,
    response: companyAuthorizationSchema,
    errors: ['duplicate_authorization', 'authorization_limit', 'daily_email_limit'],
    handle: ({ context, caller, body }) => issueAuthorization(context, caller, body),
  }),
  defineRoute({
    operationId: 'resendIssueMail',
    summary: "Send a pending authorization's email again",
    method: 'post',
    path: '/company/authorizations/:id/resend',
    access: 'admin',
    params: idParamsSchema,
    response: companyAuthorizationSchema,
    errors: ['not_found', 'invalid_transition', 'resend_cooldown', 'daily_email_limit'],
    handle: ({ context, caller, params }) => resendIssueMail(context, caller, params.id),
  }),
  defineRoute({
    operationId: 'resendIssueMails',
    summary: 'Send the emails of many pending authorizations again',
    method: 'post',
    path: '/company/bulk/resend',
    access: 'admin',
    userLimits: BULK_CHANGE_LIMITS,
    body: bulkIdsSchema,
    response: bulkResultSchema,
    errors: ['not_found', 'daily_email_limit'],
    handle: ({ context, caller, body }) => resendIssueMails(context, caller, body.ids),
  }),
];
