import { describe, expect, it } from 'vitest';
import { loadConfig } from '../../src/config.ts';
import { createContext } from '../../src/context.ts';
import { startDnsServer } from '../support/dnsServer.ts';
import { environment } from '../support/environment.ts';

const RECORD_NAME = '_sentby.cedar.example';

function createResolver(dnsServer) {
  return createContext(loadConfig({ ...environment, DNS_SERVER: dnsServer })).dnsResolver;
}

describe('the DNS adapter with DNS_SERVER', () => {
  it('returns each TXT record with its strings joined', async () => {
    const records = [['first'], ['sentby-', 'verification']];
    const resolver = createResolver(await startDnsServer({ code: 'NOERROR', records }));

    expect(await resolver.resolveTxtRecords(RECORD_NAME)).toEqual(['first', 'sentby-verification']);
  });

  it('returns a corrected record on the next lookup', async () => {
    const records = [['mistyped']];
    const resolver = createResolver(await startDnsServer({ code: 'NOERROR', records }));
    await resolver.resolveTxtRecords(RECORD_NAME);

    records[0] = ['corrected'];

    expect(await resolver.resolveTxtRecords(RECORD_NAME)).toEqual(['corrected']);
  });

  it.each(['NXDOMAIN', 'NOERROR'] as const)('returns no records for an empty %s', async (code) => {
    const resolver = createResolver(await startDnsServer({ code }));

    expect(await resolver.resolveTxtRecords(RECORD_NAME)).toEqual([]);
  });

  it.each(['SERVFAIL', 'REFUSED'] as const)('rejects on %s', async (code) => {
    const resolver = createResolver(await startDnsServer({ code }));

    await expect(resolver.resolveTxtRecords(RECORD_NAME)).rejects.toThrow(code);
  });

  it('rejects when the server does not respond', async () => {
    const resolver = createResolver(await startDnsServer());

    await expect(resolver.resolveTxtRecords(RECORD_NAME)).rejects.toThrow('ETIMEOUT');
  });
});
