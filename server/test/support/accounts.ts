import type { Test } from 'supertest';
import { runQueuedJobs } from './jobs.ts';
import { request } from './requests.ts';
import { listMail } from './smtpServer.ts';

export const PASSWORD = 'violet-harbor-92';

/** Delivers the queued mail and returns the code in the newest subject line. */
export async function readCode(email: string): Promise<string> {
  await runQueuedJobs();
  const subject = listMail(email).at(-1)?.subject;
  const code = subject?.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`Expected a code for ${email}, got the subject ${subject}`);
  return code;
}

export async function requestSignUpCode(email: string, password?: string): Promise<string> {
  await request().post('/auth/signup').send({ email, password }).expect(202);
  return readCode(email);
}

export async function requestSignInCode(email: string): Promise<string> {
  await request().post('/auth/otp/request').send({ email }).expect(202);
  return readCode(email);
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

export function signInWithCode(email: string, code: string, clientIp?: string): Test {
  return request({ clientIp }).post('/auth/otp/verify').send({ email, code });
}

export function signInWithPassword(email: string, password: string, clientIp?: string): Test {
  return request({ clientIp }).post('/auth/login').send({ email, password });
}

export function refreshSession(refreshToken: string): Test {
  return request().post('/auth/refresh').send({ refresh_token: refreshToken });
}
