import { pipeline } from 'node:stream/promises';
import { defineRoute } from '../../../http/route.ts';
import { EXPORT_LIMITS } from '../../../http/userLimits.ts';
import { getErrorCode } from '../../../lib/errorDetails.ts';
import { exportAuthorizations } from './export.ts';
import { exportQuerySchema } from './schemas.ts';

function ignoreCancelledDownload(error: unknown): void {
  if (getErrorCode(error) !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
}

export const exportRoutes = [
  defineRoute({
    operationId: 'exportAuthorizations',
    summary: 'Download the authorizations that match a filter as CSV, newest first',
    method: 'get',
    path: '/company/export',
    access: 'admin',
    userLimits: EXPORT_LIMITS,
    query: exportQuerySchema,
    streamedContentType: 'text/csv',
    async handle({ context, caller, query, response }) {
      const chunks = await exportAuthorizations(context, caller.company.id, query);
      response.attachment('authorizations.csv');
      await pipeline(chunks, response).catch(ignoreCancelledDownload);
    },
  }),
];
