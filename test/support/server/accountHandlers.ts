import { randomUUID } from 'node:crypto';

import { HttpError, type Handlers } from './routing';
import type { ServerState } from './state';

export function createAccountHandlers(state: ServerState): Handlers {
  return {
    'GET /me': ({ accessToken }) => state.authenticate(accessToken),
    'PATCH /me': ({ accessToken, body }) => Object.assign(state.authenticate(accessToken), body),
    'PUT /me/photo': ({ accessToken, body }: { accessToken?: string; body: unknown }) => {
      const user = state.authenticate(accessToken);
      if (!(body instanceof FormData && body.get('file') instanceof Blob)) {
        throw new HttpError(415, 'unsupported_image');
      }
      return state.setPhoto(user, `https://sentby.example/media/${randomUUID()}.jpg`);
    },
    'DELETE /me/photo': ({ accessToken }) => state.setPhoto(state.authenticate(accessToken), null),
    'DELETE /account': ({ accessToken }) => {
      const { email } = state.authenticate(accessToken);
      state.users = state.users.filter((user) => user.email !== email);
      state.endSessions();
      for (const authorization of state.authorizations) {
        const isOpen = ['pending', 'active'].includes(authorization.effective_status);
        if (authorization.rep_email === email && isOpen) authorization.effective_status = 'revoked';
      }
    },
  };
}
