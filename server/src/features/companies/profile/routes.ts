import { defineRoute } from '../../../http/route.ts';
import { IMAGE_UPLOAD_LIMITS } from '../../../http/userLimits.ts';
import { uploadSchema } from '../../../lib/fields.ts';
import { MAX_IMAGE_BYTES } from '../../media/storage.ts';
import { setLogo } from './logo.ts';
import { formatCompany, saveCompany } from './profile.ts';
import { removeCompany } from './removal.ts';
import { companyInputSchema, companySchema, removalQuerySchema } from './schemas.ts';

export const companyRoutes = [
  defineRoute({
    operationId: 'getCompany',
    summary: "Get the caller's company",
    method: 'get',
    path: '/company',
    access: 'admin',
    response: companySchema,
    handle: async ({ context, caller }) => formatCompany(context, caller.company),
  }),
  defineRoute({
    operationId: 'saveCompany',
    summary: "Create the caller's company, or replace its profile",
    method: 'put',
    path: '/company',
    access: 'user',
    body: companyInputSchema,
    response: companySchema,
    errors: [
      'already_company_admin',
      'version_conflict',
      'duplicate_company_name',
      'company_suspended',
      'rate_limited',
    ],
    handle: ({ context, caller, body }) => saveCompany(context, caller, body),
  }),
  defineRoute({
    operationId: 'removeCompany',
    summary: 'Delete the company with its authorizations and logo',
    method: 'delete',
    path: '/company',
    access: 'admin',
    query: removalQuerySchema,
    status: 204,
    errors: ['version_conflict', 'reauthentication_required'],
    handle: ({ context, caller, query }) => removeCompany(context, caller, query.expected_version),
  }),
  defineRoute({
    operationId: 'uploadLogo',
    summary: "Set or replace the company's logo",
    method: 'put',
    path: '/company/logo',
    access: 'admin',
    userLimits: IMAGE_UPLOAD_LIMITS,
    body: uploadSchema,
    maxFileBytes: MAX_IMAGE_BYTES,
    response: companySchema,
    errors: ['unsupported_image', 'media_unavailable'],
    handle: ({ context, caller, body }) => setLogo(context, caller.company, body.file),
  }),
  defineRoute({
    operationId: 'removeLogo',
    summary: "Remove the company's logo",
    method: 'delete',
    path: '/company/logo',
    access: 'admin',
    response: companySchema,
    handle: ({ context, caller }) => setLogo(context, caller.company, null),
  }),
];
