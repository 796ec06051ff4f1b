import { randomUUID } from 'node:crypto';

import { HttpError, type Handlers } from './routing';
import type { ServerState } from './state';

export function createAccountHandlers(state: ServerState): Handlers {
  return {
    'PATCH /me': ({ accessToken, body }) => Object.assign(state.authenticate(accessToken), body),
    'PUT /me/photo': ({ accessToken, body }: { accessToken?: string; body: unknown }) => {
      const user = state.authenticate(accessToken);
      if (!(body instanceof FormData && body.get('file') instanceof Blob)) {
        throw new HttpError(415, 'unsupported_image');
      }
      user.photo_url = `https://sentby.example/media/${randomUUID()}.jpg`;
      return user;
    },
    'DELETE /me/photo': ({ accessToken }) =>
      Object.assign(state.authenticate(accessToken), { photo_url: null }),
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
