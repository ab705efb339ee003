import type { Throttle } from "../throttles/service.ts";

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_ATTEMPT_COUNT = 5;

// Mobile carriers put many phones behind one address, so the limits for a client are higher.
export const SIGN_IN_THROTTLES = {
  requestsByEmail: { name: "signInRequestsByEmail", maxUseCount: 5, window: { minutes: 15 } },
  dailyRequestsByEmail: {
    name: "dailySignInRequestsByEmail",
    maxUseCount: 20,
    window: { days: 1 },
  },
  requestsByClient: { name: "signInRequestsByClient", maxUseCount: 40, window: { minutes: 15 } },
  attemptsByClient: { name: "signInAttemptsByClient", maxUseCount: 100, window: { minutes: 15 } },
} satisfies Record<string, Throttle>;
