/** Returns the IP address of `192.0.2.1:53` or `[2001:db8::1]:53`. The port is optional. */
export function getSocketHost(socketAddress: string): string | undefined {
  const [, ipv4, ipv6] = /^(?:([\d.]+)|\[(.+)\])(?::\d+)?$/.exec(socketAddress) ?? [];
  return ipv4 ?? ipv6;
}
