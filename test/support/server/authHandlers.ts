import { buildUser } from '../factories';
import { HttpError, type Handlers } from './routing';
import type { ServerState } from './state';

export function createAuthHandlers(state: ServerState): Handlers {
  return {
    'POST /auth/signup': ({ body: { email } }) => {
      if (!state.findUser(email)) state.users.push(buildUser({ email, display_name: null }));
      state.issueCode(email);
    },
    'POST /auth/otp/request': ({ body: { email } }) => {
      if (state.findUser(email)) state.issueCode(email);
    },
    'POST /auth/confirm-email': ({ body }) => state.redeemCode(body),
    'POST /auth/otp/verify': ({ body }) => state.redeemCode(body),
    'POST /auth/reset-password': ({ body }) => {
      const { user } = state.redeemCode(body);
      state.endSessions();
      return state.createSession(user);
    },
    'POST /auth/login': ({ body: { email, password } }) => {
      const user = state.findUser(email);
      if (!user || state.passwordsByEmail.get(email) !== password) {
        throw new HttpError(401, 'invalid_credentials');
      }
      return state.createSession(user);
    },
    'POST /auth/refresh': ({ body: { refresh_token = '' } }) => {
      const user = state.usersByRefreshToken.get(refresh_token);
      if (!user) throw new HttpError(401, 'invalid_refresh_token');
      state.usersByRefreshToken.delete(refresh_token);
      return state.createSession(user);
    },
    'POST /auth/logout': () => state.endSessions(),
  };
}
