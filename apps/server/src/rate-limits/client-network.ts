import ipaddr from 'ipaddr.js';

/** Returns the IPv4 address, or the IPv6 /64 prefix: one client controls a whole /64. */
export function getClientNetwork(ipAddress: string): string {
  // A trusted proxy may forward a value that is not an address, such as `unknown`.
  if (!ipaddr.isValid(ipAddress)) {
    return ipAddress;
  }
  const address = ipaddr.process(ipAddress);
  if (address.kind() === 'ipv4') {
    return address.toString();
  }
  return ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}
