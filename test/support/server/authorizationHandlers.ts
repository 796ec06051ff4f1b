import { HttpError, type Handlers, type ReceivedRequest } from './routing';
import type { ServerState } from './state';

export function createAuthorizationHandlers(state: ServerState): Handlers {
  function listOwnAuthorizations({ accessToken }: ReceivedRequest) {
    return state.listAuthorizations(state.authenticate(accessToken));
  }

  function answerAuthorization(request: ReceivedRequest, status: 'active' | 'rejected') {
    const authorization = listOwnAuthorizations(request).find(({ id }) => id === request.params.id);
    if (!authorization) throw new HttpError(404, 'not_found');
    if (authorization.effective_status !== 'pending')
      throw new HttpError(409, 'invalid_transition');
    authorization.effective_status = status;
    authorization.responded_at = new Date().toISOString();
    return authorization;
  }

  return {
    'GET /authorizations': (request) => ({ items: listOwnAuthorizations(request) }),
    'POST /authorizations/{id}/accept': (request) => answerAuthorization(request, 'active'),
    'POST /authorizations/{id}/reject': (request) => answerAuthorization(request, 'rejected'),
  };
}
