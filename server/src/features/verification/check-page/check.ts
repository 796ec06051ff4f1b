import type { Request } from 'express';
import type { Context } from '../../../context.ts';
import { getClientNetwork } from '../../../http/clientNetwork.ts';
import { parsePublicId } from '../../../lib/publicId.ts';
import { getMediaUrl } from '../../media/storage.ts';
import { getCompanyConfirmation, VERIFICATION_LIMIT, verifyAuthorization } from '../verify.ts';
import { describeInvalidId, DOMAIN_NOT_CONFIRMED } from './failureContent.ts';
import { findCompanyByVerifiedDomain } from './queries.ts';
import { sendPage, type PageResponse } from './render.ts';
import { getImpersonationChoices, getResultChoices } from './reportContent.ts';

const MAX_ECHOED_ID_LENGTH = 64;

function countVerification(context: Context, request: Request): Promise<void> {
  return context.rateLimiter.consumePoint(VERIFICATION_LIMIT, getClientNetwork(request));
}

async function sendResultPage(
  context: Context,
  response: PageResponse,
  publicId: string,
): Promise<void> {
  const { company, domain } = response.locals;
  // This precedes the verification, which would record a check for the other company.
  if (company && (await getCompanyConfirmation(context, publicId)).verified_domain !== domain) {
    sendPage(response, 'otherCompany', { reportChoices: getImpersonationChoices(company.name) });
    return;
  }
  const result = await verifyAuthorization(context, publicId);
  sendPage(response, 'result', { result, reportChoices: getResultChoices(result) });
}

/** Sends the form or the result for `?id=`, on the general page and on a company's own. */
export async function sendCheckPage(
  context: Context,
  request: Request,
  response: PageResponse,
): Promise<void> {
  const { locals } = response;
  const typedId = request.query.id?.toString();
  locals.typedId = typedId?.slice(0, MAX_ECHOED_ID_LENGTH);
  locals.publicId = parsePublicId(typedId ?? '') ?? undefined;

  if (locals.domain !== undefined) {
    const company = await findCompanyByVerifiedDomain(context.verificationDatabase, locals.domain);
    if (!company) {
      await countVerification(context, request);
      sendPage(response.status(404), 'unconfirmedDomain', { explanation: DOMAIN_NOT_CONFIRMED });
      return;
    }
    locals.company = { name: company.name, logoUrl: getMediaUrl(context, company.logoKey) };
  }

  if (typedId === undefined) {
    sendPage(response, 'home');
  } else if (!locals.publicId) {
    // A malformed ID is never looked up, so it does not count against the limit.
    sendPage(response.status(400), 'home', { fieldError: describeInvalidId(typedId) });
  } else {
    await countVerification(context, request);
    await sendResultPage(context, response, locals.publicId);
  }
}
