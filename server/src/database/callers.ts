import { eq, sql } from 'drizzle-orm';
import type { Caller } from '../lib/caller.ts';
import { memoizeByReference } from '../lib/memoize.ts';
import type { Executor } from './client.ts';
import { sessions, users } from './schema/accounts.ts';
import { companies, companyAdmins } from './schema/companies.ts';

const getCallerStatement = memoizeByReference((database: Executor) =>
  database
    .select({ user: users, session: sessions, company: companies })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(companyAdmins, eq(companyAdmins.userId, users.id))
    .leftJoin(companies, eq(companies.id, companyAdmins.companyId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('find_caller'),
);

export async function findCaller(
  database: Executor,
  sessionId: string,
): Promise<Caller | undefined> {
  const [caller] = await getCallerStatement(database).execute({ sessionId });
  return caller;
}
