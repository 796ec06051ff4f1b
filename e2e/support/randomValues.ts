import { randomBytes } from 'node:crypto';

export function generateClientAddress(): string {
  return `10.${randomBytes(3).join('.')}`;
}

export function generateDomain(): string {
  return `northgate-${randomBytes(3).toString('hex')}.example`;
}

export function generateEmail(localPart: string = 'maya'): string {
  return `${localPart}@${generateDomain()}`;
}
