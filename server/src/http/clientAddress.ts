import ipaddr from "ipaddr.js";

/** Limits count an IPv6 /64 as one client, since a subscriber can use any address in it. */
export function normalizeClientAddress(addressText = ""): string {
  if (!ipaddr.isValid(addressText)) return addressText;

  const address = ipaddr.process(addressText);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString()}/64`;
}
