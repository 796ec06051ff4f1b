import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';

export const healthRoutes = [
  defineRoute({
    operationId: 'checkHealth',
    summary: 'Check that the server can reach its database',
    method: 'get',
    path: '/health',
    access: 'public',
    response: z.object({ status: z.string() }),
    async handle({ context }) {
      await context.database.execute(sql`select 1`);
      return { status: 'ok' };
    },
  }),
];
