import { getClientNetwork } from '../../http/clientNetwork.ts';
import { defineRoute } from '../../http/route.ts';
import { AUTH_REQUEST_LIMIT } from './limits.ts';
import { requestReauthentication, verifyReauthentication } from './reauthentication.ts';
import {
  codeLoginSchema,
  codeRequestSchema,
  confirmEmailSchema,
  loginSchema,
  reauthenticationSchema,
  refreshTokenSchema,
  resetPasswordSchema,
  sessionSchema,
  signUpSchema,
} from './schemas.ts';
import { endSession, refreshSession } from './sessions.ts';
import { clearSessionCookie, deliverSession, readRefreshToken } from './sessionTransport.ts';
import {
  requestCode,
  resetPassword,
  signInWithCode,
  signInWithPassword,
  signUp,
} from './signIn.ts';

const SIGN_IN_STEP = { method: 'post', access: 'public', rateLimit: AUTH_REQUEST_LIMIT } as const;

export const authRoutes = [
  defineRoute({
    ...SIGN_IN_STEP,
    operationId: 'signUp',
    summary: 'Email a confirmation code. The password is validated, but not stored',
    path: '/auth/signup',
    body: signUpSchema,
    status: 202,
    handle: ({ context, body }) => signUp(context, body.email),
  }),
  defineRoute({
    ...SIGN_IN_STEP,
    operationId: 'confirmEmail',
    summary: 'Confirm a new account, store its password and sign in',
    path: '/auth/confirm-email',
    body: confirmEmailSchema,
    response: sessionSchema,
    errors: ['invalid_code'],
    async handle({ context, body, request, response }) {
      const session = await signInWithCode(context, body, getClientNetwork(request));
      return deliverSession(context, response, session);
    },
  }),
  defineRoute({
    ...SIGN_IN_STEP,
    operationId: 'signInWithPassword',
    summary: 'Sign in with a password',
    path: '/auth/login',
    body: loginSchema,
    response: sessionSchema,
    errors: ['invalid_credentials'],
    async handle({ context, body, request, response }) {
      const session = await signInWithPassword(context, body, getClientNetwork(request));
      return deliverSession(context, response, session);
    },
  }),
  defineRoute({
    ...SIGN_IN_STEP,
    operationId: 'requestCode',
    summary: 'Email a code for signing in or resetting the password',
    path: '/auth/otp/request',
    body: codeRequestSchema,
    status: 202,
    handle: ({ context, body }) => requestCode(context, body.email),
  }),
  defineRoute({
    ...SIGN_IN_STEP,
    operationId: 'signInWithCode',
    summary: 'Sign in with a code, which also confirms the account',
    path: '/auth/otp/verify',
    body: codeLoginSchema,
    response: sessionSchema,
    errors: ['invalid_code'],
    async handle({ context, body, request, response }) {
      const session = await signInWithCode(context, body, getClientNetwork(request));
      return deliverSession(context, response, session);
    },
  }),
  defineRoute({
    ...SIGN_IN_STEP,
    operationId: 'resetPassword',
    summary: 'Set a new password, end all other sessions and sign in',
    path: '/auth/reset-password',
    body: resetPasswordSchema,
    response: sessionSchema,
    errors: ['invalid_code'],
    async handle({ context, body, request, response }) {
      const session = await resetPassword(context, body, getClientNetwork(request));
      return deliverSession(context, response, session);
    },
  }),
  defineRoute({
    operationId: 'requestReauthentication',
    summary: 'Email the caller a code for an action that answered reauthentication_required',
    method: 'post',
    path: '/auth/reauthentication/request',
    access: 'user',
    status: 202,
    errors: ['rate_limited'],
    handle: ({ context, caller }) => requestReauthentication(context, caller),
  }),
  defineRoute({
    operationId: 'verifyReauthentication',
    summary: 'Enter that code, which allows those actions in this session for a short time',
    method: 'post',
    path: '/auth/reauthentication/verify',
    access: 'user',
    body: reauthenticationSchema,
    status: 204,
    errors: ['invalid_code', 'rate_limited'],
    handle: ({ context, caller, body }) => verifyReauthentication(context, caller, body.code),
  }),

  // These two have no rate limit, so that a lockout never affects an existing session.
  defineRoute({
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for its successor and a new access token',
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    body: refreshTokenSchema,
    response: sessionSchema,
    errors: ['invalid_refresh_token'],
    async handle({ context, body, request, response }) {
      const session = await refreshSession(context, readRefreshToken(request, body.refresh_token));
      return deliverSession(context, response, session);
    },
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'End a session',
    method: 'post',
    path: '/auth/logout',
    access: 'public',
    body: refreshTokenSchema,
    status: 204,
    async handle({ context, body, request, response }) {
      await endSession(context, readRefreshToken(request, body.refresh_token));
      clearSessionCookie(context, response);
    },
  }),
];
