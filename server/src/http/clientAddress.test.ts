import { expect, it } from "vitest";
import { normalizeClientAddress } from "./clientAddress.ts";

it.each([
  ["203.0.113.7", "203.0.113.7"],
  ["::ffff:203.0.113.7", "203.0.113.7"],
  ["2001:db8:1:2:aaaa:bbbb:cccc:dddd", "2001:db8:1:2::/64"],
  ["2001:DB8::1", "2001:db8::/64"],
  ["unknown", "unknown"],
])("normalizes %s to %s", (address, expectedAddress) => {
  expect(normalizeClientAddress(address)).toBe(expectedAddress);
});
