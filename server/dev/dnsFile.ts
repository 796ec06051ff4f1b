import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import type { DnsResolver } from '../src/adapters/dnsResolver.ts';

export interface DnsFile extends DnsResolver {
  path: string;
  setTxtRecords(name: string, values: string[]): void;
}

/** A stand-in for DNS. Each lookup reads the JSON file again, so an edit needs no restart. */
export function openDnsFile(path: string): DnsFile {
  function readRecords(): Record<string, string[]> {
    return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : {};
  }

  return {
    path,
    resolveTxtRecords: async (name) => readRecords()[name] ?? [],
    setTxtRecords(name, values) {
      writeFileSync(path, `${JSON.stringify({ ...readRecords(), [name]: values }, null, 2)}\n`);
    },
  };
}
