import pg from 'pg';
import { ZodError } from 'zod';

/** Drizzle wraps the driver's error, so the useful one is at the end of the `cause` chain. */
export function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? getRootCause(error.cause) : error;
}

/** Returns the SQLSTATE or Node.js error code of the root cause. */
export function getErrorCode(error: unknown): string | undefined {
  const cause = getRootCause(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : undefined;
}

interface ErrorDescription {
  type: string;
  code?: string;
  message?: string;
  frames?: string[];
}

function canQuoteUserData(error: Error): boolean {
  const quotingTypes = [pg.DatabaseError, SyntaxError, URIError, ZodError];
  return quotingTypes.some((type) => error instanceof type);
}

export function describeErrorForLog(error: unknown): ErrorDescription {
  const cause = getRootCause(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  return {
    type: cause.constructor.name,
    code: getErrorCode(cause),
    message: canQuoteUserData(cause) ? undefined : cause.message,
    frames: cause.stack?.replace(cause.message, '').match(/(?<=^ {4}at ).*/gm) ?? [],
  };
}
