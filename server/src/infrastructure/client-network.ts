import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_PREFIX_LENGTH = 64;

/** An IPv6 subscriber controls a whole /64, so all of its addresses count as one client. */
export function getClientNetwork(address: string) {
  if (!ipaddr.IPv6.isValid(address)) return address;

  const ipv6 = ipaddr.IPv6.parse(address);
  if (ipv6.isIPv4MappedAddress()) return ipv6.toIPv4Address().toString();
  const cidr = `${ipv6.toString()}/${IPV6_NETWORK_PREFIX_LENGTH}`;
  return ipaddr.IPv6.networkAddressFromCIDR(cidr).toString();
}
