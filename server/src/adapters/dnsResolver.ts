import { NODATA, NOTFOUND, Resolver } from 'node:dns/promises';
import { getErrorCode } from '../lib/errorDetails.ts';

export interface DnsResolver {
  /** Resolves to an empty list when `name` has no TXT record, and rejects when DNS fails. */
  resolveTxtRecords(name: string): Promise<string[]>;
}

export function createDnsResolver(dnsServer: string | undefined): DnsResolver {
  const resolver = new Resolver({ timeout: 1500, tries: 2 });
  if (dnsServer) resolver.setServers([dnsServer]);

  return {
    async resolveTxtRecords(name) {
      try {
        const records = await resolver.resolveTxt(name);
        return records.map((chunks) => chunks.join(''));
      } catch (error) {
        const code = getErrorCode(error);
        if (code === NOTFOUND || code === NODATA) return [];
        throw error;
      }
    },
  };
}
