import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../lib/fields.ts';
import { listAdmins, removeAdmin } from './admins.ts';
import { findAccessLoss, isSummaryEnabled, updateSummaryEnabled } from './queries.ts';
import { accessLossResponseSchema, adminListSchema, summarySettingSchema } from './schemas.ts';

export const adminRoutes = [
  defineRoute({
    operationId: 'listAdmins',
    summary: "List the company's admins and open invitations",
    method: 'get',
    path: '/company/admins',
    access: 'admin',
    response: adminListSchema,
    handle: ({ context, caller }) => listAdmins(context, caller.company.id),
  }),
  defineRoute({
    operationId: 'removeAdmin',
    summary: "Remove an admin by user ID. With the caller's own ID, leave the company",
    method: 'delete',
    path: '/company/admins/:id',
    access: 'admin',
    allowsSuspendedCompany: true,
    params: idParamsSchema,
    status: 204,
    errors: ['not_found', 'last_company_admin', 'reauthentication_required', 'company_suspended'],
    handle: ({ context, caller, params }) => removeAdmin(context, caller, params.id),
  }),
  defineRoute({
    operationId: 'getAccessLoss',
    summary: 'Get why the caller no longer administers a company, if another admin caused it',
    method: 'get',
    path: '/me/access-loss',
    access: 'user',
    response: accessLossResponseSchema,
    handle: async ({ context, caller }) => ({
      access_loss: await findAccessLoss(context.database, caller.user.id),
    }),
  }),
  defineRoute({
    operationId: 'getSummarySetting',
    summary: 'Get whether the caller receives the daily summary',
    method: 'get',
    path: '/company/daily-summary',
    access: 'admin',
    response: summarySettingSchema,
    handle: async ({ context, caller }) => ({
      is_enabled: await isSummaryEnabled(context.database, caller.user.id),
    }),
  }),
  defineRoute({
    operationId: 'setSummarySetting',
    summary: 'Turn the daily summary on or off for the caller',
    method: 'put',
    path: '/company/daily-summary',
    access: 'admin',
    allowsSuspendedCompany: true,
    body: summarySettingSchema,
    response: summarySettingSchema,
    async handle({ context, caller, body }) {
      await updateSummaryEnabled(context.database, caller.user.id, body.is_enabled);
      return body;
    },
  }),
];
