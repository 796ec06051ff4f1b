import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { getSocketHost } from '../lib/socketAddress.ts';

/** Returns the client's IPv4 address or IPv6 /64 prefix; one subscriber controls a whole /64. */
export function getClientNetwork({ ip = '' }: Request): string {
  // Some proxies write the client's port into X-Forwarded-For too.
  const clientIp = getSocketHost(ip) ?? ip;
  if (!clientIp.includes(':') || !ipaddr.isValid(clientIp)) return clientIp;
  const address = ipaddr.process(clientIp);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
