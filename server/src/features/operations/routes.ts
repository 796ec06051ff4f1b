import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { ApiError } from '../../lib/errors.ts';
import { assertDatabaseWritable, countStuckMail } from './queries.ts';

const MAX_MAIL_DELAY_MINUTES = 5;

const healthSchema = z.object({ status: z.string() });

export const healthRoutes = [
  defineRoute({
    operationId: 'checkHealth',
    summary: 'Check that the server can write to its database',
    method: 'get',
    path: '/health',
    access: 'public',
    response: healthSchema,
    async handle({ context }) {
      await assertDatabaseWritable(context.verificationDatabase);
      return { status: 'ok' };
    },
  }),
  defineRoute({
    operationId: 'checkMailHealth',
    summary: 'Check that no queued mail is stuck. For a monitor, not for a load balancer',
    method: 'get',
    path: '/health/mail',
    access: 'public',
    rateLimit: { name: 'mail_health_checks', maxCount: 60, windowSeconds: 60 },
    response: healthSchema,
    errors: ['mail_delayed'],
    async handle({ context }) {
      const stuckCount = await countStuckMail(context.database, MAX_MAIL_DELAY_MINUTES);
      if (stuckCount > 0) {
        const message = `Emails stuck for over ${MAX_MAIL_DELAY_MINUTES} minutes: ${stuckCount}`;
        throw new ApiError('mail_delayed', message);
      }
      return { status: 'ok' };
    },
  }),
];
