import { defineRoute } from '../../http/route.ts';
import { companyConfirmationSchema, publicIdParamsSchema, verifyResultSchema } from './schemas.ts';
import { getCompanyConfirmation, VERIFICATION_LIMIT, verifyAuthorization } from './verify.ts';

export const verificationRoutes = [
  defineRoute({
    operationId: 'verifyAuthorization',
    summary: "Get an authorization's current status, and record the check",
    method: 'get',
    path: '/verify/:publicId',
    access: 'public',
    rateLimit: VERIFICATION_LIMIT,
    params: publicIdParamsSchema,
    response: verifyResultSchema,
    errors: ['not_found'],
    handle: ({ context, params }) => verifyAuthorization(context, params.publicId),
  }),
  defineRoute({
    operationId: 'getCompanyConfirmation',
    summary: 'Get the domain that the issuing company has proved it controls',
    method: 'get',
    path: '/verify/:publicId/company',
    access: 'public',
    rateLimit: { ...VERIFICATION_LIMIT, name: 'company_confirmations' },
    params: publicIdParamsSchema,
    response: companyConfirmationSchema,
    errors: ['not_found'],
    handle: ({ context, params }) => getCompanyConfirmation(context, params.publicId),
  }),
];
