import { HttpError, type Handlers } from './routing';
import type { ServerState } from './state';

export function createVerificationHandlers(state: ServerState): Handlers {
  function getAuthorization(publicId: string | undefined) {
    const authorization = state.authorizations.find(({ public_id }) => public_id === publicId);
    if (!authorization) throw new HttpError(404, 'not_found');
    return authorization;
  }

  return {
    'GET /verify/{publicId}': ({ params }) => {
      const authorization = getAuthorization(params.publicId);
      authorization.last_checked_at = new Date().toISOString();
      return {
        public_id: authorization.public_id,
        effective_status: authorization.effective_status,
        rep_name: authorization.rep_name,
        role: authorization.role,
        rep_photo_url: authorization.rep_photo_url,
        company_name: authorization.company_name,
        company_logo_url: authorization.company_logo_url,
        company_website: authorization.company_website,
        company_description: authorization.company_description,
        issued_at: authorization.issued_at,
        expires_at: authorization.expires_at,
        checked_at: authorization.last_checked_at,
      };
    },
    'GET /verify/{publicId}/company': ({ params }) => ({
      verified_domain: getAuthorization(params.publicId).company_verified_domain,
    }),
    'POST /verify/{publicId}/reports': ({ params }) => void getAuthorization(params.publicId),
  };
}
