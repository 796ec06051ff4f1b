import { hash, verify } from '@node-rs/argon2';
import { runHashingTask } from '../../lib/cpuLimit.ts';

// The library's default algorithm is Argon2id. `memoryCost` is in KiB.
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

export function hashPassword(password: string): Promise<string> {
  return runHashingTask(() => hash(password, ARGON2_OPTIONS));
}

/** Takes as long without a `passwordHash`, so the response time reveals no account. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return runHashingTask(() => verify(passwordHash, password));
  await hashPassword(password);
  return false;
}
