import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** Returns the client's IPv4 address or IPv6 /64 prefix; one subscriber controls a whole /64. */
export function getClientNetwork(request: Request): string {
  const clientIp = request.ip ?? '';
  if (!clientIp.includes(':') || !ipaddr.isValid(clientIp)) return clientIp;
  const address = ipaddr.process(clientIp);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
