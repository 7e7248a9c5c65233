import ipaddr from 'ipaddr.js';
import { isIPv4 } from 'node:net';

/** What limits count a visitor by: an IPv4 address, or an IPv6 address's /64, since one subscriber has all of that. */
export function networkOf(ip = '') {
  // Some proxies add the visitor's port, which changes with every connection.
  const bare = ip.replace(/^\[(.+)\](:\d+)?$/, '$1').replace(/^([\d.]+):\d+$/, '$1');
  if (isIPv4(bare)) return bare;
  if (!ipaddr.IPv6.isValid(bare)) return 'unknown';
  const address = ipaddr.IPv6.parse(bare);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString()}/64`;
}
