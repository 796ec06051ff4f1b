import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../lib/fields.ts';
import { getHistory } from './history.ts';
import { historyPageSchema, historyQuerySchema } from './schemas.ts';

export const historyRoutes = [
  defineRoute({
    operationId: 'getHistory',
    summary: "Page through an authorization's history, with verifications grouped by day",
    method: 'get',
    path: '/company/authorizations/:id/events',
    access: 'admin',
    params: idParamsSchema,
    query: historyQuerySchema,
    response: historyPageSchema,
    errors: ['not_found'],
    handle: ({ context, caller, params, query }) =>
      getHistory(context, caller.company.id, params.id, query),
  }),
];
