import type { Context } from "../dependencies.ts";
import {
  authenticateCaller,
  createGuestCaller,
  type Caller,
  type Credentials,
} from "./authenticate.ts";
import type { TrafficClass } from "./defineRoute.ts";
import type { RateLimit } from "./rateLimit.ts";

/**
 * Applies the rate limit and authenticates. A request past a limit runs no query of its own, and no
 * limit applies to an alarm with a valid token.
 */
export async function admitCaller(
  context: Context,
  rateLimit: RateLimit,
  credentials: Credentials,
  trafficClass: TrafficClass,
): Promise<Caller> {
  if (trafficClass === "healthCheck") return createGuestCaller(credentials);

  const { token, clientAddress } = credentials;
  if (token !== undefined) {
    await rateLimit.assertAddressAllowsToken(clientAddress, token);
    if (trafficClass !== "alarm") await rateLimit.consumeTokenAllowance(token);
  }
  const caller = await authenticateCaller(context, credentials);
  if (!caller.session && !caller.kiosk) await rateLimit.consumeAddressAllowance(clientAddress);
  return caller;
}
