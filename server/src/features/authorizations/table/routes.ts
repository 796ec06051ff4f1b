import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../lib/fields.ts';
import {
  authorizationPageSchema,
  companyAuthorizationSchema,
  countQuerySchema,
  filterSchema,
  pageQuerySchema,
  roleListSchema,
  selectionSchema,
  statusCountsSchema,
} from '../schemas.ts';
import {
  getAuthorization,
  getStatusCounts,
  listAuthorizations,
  listRoles,
  selectAllMatches,
} from './list.ts';

export const authorizationRoutes = [
  defineRoute({
    operationId: 'listCompanyAuthorizations',
    summary: "Page through the company's authorizations, by default newest first",
    method: 'get',
    path: '/company/authorizations',
    access: 'admin',
    query: pageQuerySchema,
    response: authorizationPageSchema,
    handle: ({ context, caller, query }) => listAuthorizations(context, caller.company.id, query),
  }),
  defineRoute({
    operationId: 'getCompanyAuthorization',
    summary: "Get one of the company's authorizations",
    method: 'get',
    path: '/company/authorizations/:id',
    access: 'admin',
    params: idParamsSchema,
    response: companyAuthorizationSchema,
    errors: ['not_found'],
    handle: ({ context, caller, params }) =>
      getAuthorization(context, caller.company.id, params.id),
  }),
  defineRoute({
    operationId: 'getStatusCounts',
    summary: "Count the company's authorizations by effective status and by filter",
    method: 'get',
    path: '/company/status-counts',
    access: 'admin',
    query: countQuerySchema,
    response: statusCountsSchema,
    handle: ({ context, caller, query }) => getStatusCounts(context, caller.company.id, query),
  }),
  defineRoute({
    operationId: 'selectAllMatches',
    summary: 'List the pending and active authorizations that match a filter',
    method: 'get',
    path: '/company/authorization-ids',
    access: 'admin',
    query: filterSchema,
    response: selectionSchema,
    handle: ({ context, caller, query }) => selectAllMatches(context, caller.company.id, query),
  }),
  defineRoute({
    operationId: 'listRoles',
    summary: 'List the roles that the company has issued, most used first',
    method: 'get',
    path: '/company/roles',
    access: 'admin',
    response: roleListSchema,
    handle: async ({ context, caller }) => ({ items: await listRoles(context, caller.company.id) }),
  }),
];
