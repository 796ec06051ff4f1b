import { beforeEach } from 'vitest';
import type { DnsResolver } from '../../src/adapters/dnsResolver.ts';

/** The TXT records by name. An error makes the lookup of that name fail. */
export const txtRecords = new Map<string, string[] | Error>();

export const dnsResolver: DnsResolver = {
  async resolveTxtRecords(name) {
    const records = txtRecords.get(name) ?? [];
    if (records instanceof Error) throw records;
    return records;
  },
};

beforeEach(() => txtRecords.clear());
