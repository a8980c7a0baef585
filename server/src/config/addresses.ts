import { BlockList, isIPv6 } from 'node:net';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

/** Whether only this machine can reach a host. An IPv6 address may have the brackets that a URL gives it. */
export function isLoopback(host: string): boolean {
  const address = host.replace(/^\[|\]$/g, '');
  return address.toLowerCase() === 'localhost' || LOOPBACK.check(address, isIPv6(address) ? 'ipv6' : 'ipv4');
}

export const isEveryInterface = (host: string): boolean => host === '0.0.0.0' || host === '::';

/** The address at which this machine reaches a server that listens on it. */
export const localUrl = (host: string, port: number): string =>
  `http://${isEveryInterface(host) ? 'localhost' : isIPv6(host) ? `[${host}]` : host}:${port}`;

/** One subscriber has a whole IPv6 /64 to choose addresses from, so all of it counts as one caller. */
export function networkOf(address: string): string {
  if (!isIPv6(address) || address.includes('.')) return address;
  const [start = [], end = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const groups = [...start, ...Array<string>(8 - start.length - end.length).fill('0'), ...end];
  return groups.slice(0, 4).join(':');
}
