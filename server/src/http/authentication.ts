import { eq, sql } from 'drizzle-orm';
import type { Request } from 'express';
import type { Context } from '../context.ts';
import type { Executor } from '../database/client.ts';
import {
  companies,
  companyAdmins,
  sessions,
  users,
  type CompanyRow,
  type UserRow,
} from '../database/schema/index.ts';
import { memoizeByReference } from '../lib/memoize.ts';
import { verifyAccessToken } from './accessToken.ts';
import { ApiError } from './errors.ts';

export interface Caller {
  user: UserRow;
  company: CompanyRow | null;
}

export interface AdminCaller extends Caller {
  company: CompanyRow;
}

export interface CallerByAccess {
  public: undefined;
  user: Caller;
  admin: AdminCaller;
}

export type Access = keyof CallerByAccess;

const getCallerStatement = memoizeByReference((database: Executor) =>
  database
    .select({ user: users, company: companies })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(companyAdmins, eq(companyAdmins.userId, users.id))
    .leftJoin(companies, eq(companies.id, companyAdmins.companyId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('find_caller'),
);

async function findCaller(database: Executor, sessionId: string): Promise<Caller | undefined> {
  const [caller] = await getCallerStatement(database).execute({ sessionId });
  return caller;
}

/** Reads the session on every request, so a sign-out or an admin's removal applies at once. */
export async function authenticateRequest(
  context: Context,
  request: Request,
  access: Access,
): Promise<Caller | undefined> {
  if (access === 'public') return undefined;

  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  const sessionId = token && (await verifyAccessToken(context, token));
  const caller = sessionId && (await findCaller(context.database, sessionId));
  if (!caller) {
    throw new ApiError('unauthenticated', 'The access token is missing, invalid or expired');
  }
  if (access === 'admin' && !caller.company) {
    throw new ApiError('company_not_found', 'The caller administers no company');
  }
  return caller;
}
