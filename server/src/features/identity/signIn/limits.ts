import type { Allowance, Throttle } from "../throttles/service.ts";

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_ATTEMPT_COUNT = 5;
export const MAX_LIVE_CODE_COUNT = 5;

const QUARTER_HOUR = { minutes: 15 };
const DAY = { days: 1 };

// A requester is one mail address at one client or known installation. A carrier or an academy's
// Wi-Fi puts many phones behind one client address, so the limits for a client are higher.
export const SIGN_IN_THROTTLES = {
  mailsByRequester: { name: "signInMailsByRequester", maxUseCount: 5, window: QUARTER_HOUR },
  dailyMailsByRequester: { name: "dailySignInMailsByRequester", maxUseCount: 10, window: DAY },
  mailsByMailbox: { name: "signInMailsByMailbox", maxUseCount: 60, window: DAY },
  mailsByClient: { name: "signInMailsByClient", maxUseCount: 400, window: QUARTER_HOUR },
  guessesByRequester: { name: "signInGuessesByRequester", maxUseCount: 25, window: DAY },
  guessesByEmail: { name: "signInGuessesByEmail", maxUseCount: 100, window: DAY },
  guessesByClient: { name: "signInGuessesByClient", maxUseCount: 200, window: QUARTER_HOUR },
} satisfies Record<string, Throttle>;

export interface Requester {
  email: string;
  clientAddress: string;
  /** Set when the installation has signed in to the account of `email` before. */
  knownInstallationId: string | null;
}

/** Removes a +tag, since all tagged forms of an address reach one mailbox. */
export function getMailbox(email: string): string {
  return email.replace(/\+[^@]*@/, "@");
}

/** A known installation shares no allowance, so nobody else can use its allowance up. */
export function listMailAllowances(requester: Requester): Allowance[] {
  const { email, clientAddress, knownInstallationId } = requester;
  const mailbox = getMailbox(email);
  const subject = `${mailbox} ${knownInstallationId ?? clientAddress}`;
  const ownAllowances = [
    { throttle: SIGN_IN_THROTTLES.mailsByRequester, subject },
    { throttle: SIGN_IN_THROTTLES.dailyMailsByRequester, subject },
  ];
  if (knownInstallationId) return ownAllowances;
  return [
    ...ownAllowances,
    { throttle: SIGN_IN_THROTTLES.mailsByMailbox, subject: mailbox },
    { throttle: SIGN_IN_THROTTLES.mailsByClient, subject: clientAddress },
  ];
}

export function listGuessAllowances(requester: Requester): Allowance[] {
  const { email, clientAddress, knownInstallationId } = requester;
  const subject = `${email} ${knownInstallationId ?? clientAddress}`;
  const ownAllowance = { throttle: SIGN_IN_THROTTLES.guessesByRequester, subject };
  if (knownInstallationId) return [ownAllowance];
  return [
    ownAllowance,
    { throttle: SIGN_IN_THROTTLES.guessesByEmail, subject: email },
    { throttle: SIGN_IN_THROTTLES.guessesByClient, subject: clientAddress },
  ];
}
