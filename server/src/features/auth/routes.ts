import { getClientNetwork } from '../../http/clientNetwork.ts';
import { defineRoute } from '../../http/route.ts';
import { AUTH_REQUEST_LIMIT } from './limits.ts';
import {
  codeLoginSchema,
  codeRequestSchema,
  confirmEmailSchema,
  loginSchema,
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
    handle: async ({ context, body, response }) =>
      deliverSession(context, response, await signInWithCode(context, body)),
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
    handle: async ({ context, body, response }) =>
      deliverSession(context, response, await signInWithCode(context, body)),
  }),
  defineRoute({
    ...SIGN_IN_STEP,
    operationId: 'resetPassword',
    summary: 'Set a new password, end all other sessions and sign in',
    path: '/auth/reset-password',
    body: resetPasswordSchema,
    response: sessionSchema,
    errors: ['invalid_code'],
    handle: async ({ context, body, response }) =>
      deliverSession(context, response, await resetPassword(context, body)),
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
