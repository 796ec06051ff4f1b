import { defineRoute } from '../../../http/route.ts';
import { publicIdParamsSchema } from '../schemas.ts';
import { REPORT_LIMIT, reportVisit } from './report.ts';
import { reportSchema } from './schemas.ts';

export const reportRoutes = [
  defineRoute({
    operationId: 'reportVisit',
    summary: "Report a visit to the company's admins or to the operator, depending on the reason",
    method: 'post',
    path: '/verify/:publicId/reports',
    access: 'public',
    rateLimit: REPORT_LIMIT,
    params: publicIdParamsSchema,
    body: reportSchema,
    status: 202,
    errors: ['not_found'],
    handle: ({ context, params, body }) => reportVisit(context, params.publicId, body),
  }),
];
