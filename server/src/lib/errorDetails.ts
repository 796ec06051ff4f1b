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
  frames?: string[];
}

/** Omits the message, because database and SMTP errors quote parameters and addresses in it. */
export function describeErrorForLog(error: unknown): ErrorDescription {
  const cause = getRootCause(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  return {
    type: cause.constructor.name,
    code: getErrorCode(cause),
    frames: cause.stack?.replace(cause.message, '').match(/(?<=^ {4}at ).*/gm) ?? [],
  };
}
