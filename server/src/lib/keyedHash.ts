import { createHmac, timingSafeEqual } from 'node:crypto';

type HashPurpose = 'code' | 'code-seed' | 'refresh-token' | 'rate-limit';

/** `purpose` keeps a hash that was made for one use from being valid for another. */
export function computeKeyedHash(secret: string, purpose: HashPurpose, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}

export function areHashesEqual(first: string, second: string): boolean {
  const [firstBytes, secondBytes] = [Buffer.from(first), Buffer.from(second)];
  return firstBytes.length === secondBytes.length && timingSafeEqual(firstBytes, secondBytes);
}
