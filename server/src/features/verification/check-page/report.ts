import type { Request, Response } from 'express';
import type { Context } from '../../../context.ts';
import { getClientNetwork } from '../../../http/clientNetwork.ts';
import type { ApiError } from '../../../lib/errors.ts';
import { parsePublicId } from '../../../lib/publicId.ts';
import { parseInput } from '../../../lib/validation.ts';
import { REPORT_LIMIT, reportVisit } from '../reports/report.ts';
import { reportSchema } from '../reports/schemas.ts';
import { sendPage, type PageResponse } from './render.ts';
import { REPORT_FAILURES } from './reportContent.ts';

/** Browsers name the submitting page's origin in every POST, and a page cannot forge it. */
function isSameOrigin({ config }: Context, request: Request): boolean {
  const origin = request.get('Origin');
  return origin === config.publicUrl || origin === `${request.protocol}://${request.host}`;
}

export async function submitReport(
  context: Context,
  request: Request,
  response: PageResponse,
): Promise<void> {
  if (!isSameOrigin(context, request)) {
    sendPage(response.status(403), 'report', { outcome: REPORT_FAILURES.refused });
    return;
  }
  const report = parseInput(reportSchema, { ...request.body, domain: response.locals.domain });
  await context.rateLimiter.consumePoint(REPORT_LIMIT, getClientNetwork(request));
  await reportVisit(context, String(request.body.id), report);
  // After a redirect, reloading the page does not send the report again.
  response.redirect(303, `${response.locals.pagePath}/reports/sent`);
}

export function sendReportFailurePage(response: Response, error: ApiError): void {
  if (error.code !== 'rate_limited' && error.status < 500) {
    sendPage(response, 'report', { outcome: REPORT_FAILURES.refused });
    return;
  }
  const { id, reason } = response.req.body;
  sendPage(response, 'report', {
    outcome: REPORT_FAILURES[error.code === 'rate_limited' ? 'limit' : 'failed'],
    publicId: parsePublicId(String(id)),
    retryReason: reason,
  });
}
