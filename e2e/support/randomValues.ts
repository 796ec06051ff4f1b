import { randomBytes } from 'node:crypto';

export function generateClientAddress(): string {
  return `10.${randomBytes(3).join('.')}`;
}

/** A confirmed company's name is refused for every other company, in all tests of the run. */
export function generateCompanyName(): string {
  return `Northgate ${randomBytes(3).toString('hex').toUpperCase()} Energy`;
}

export function generateDomain(): string {
  return `northgate-${randomBytes(3).toString('hex')}.example`;
}

export function generateEmail(localPart: string = 'maya'): string {
  return `${localPart}@${generateDomain()}`;
}
