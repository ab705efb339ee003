import { getProfile } from "../api/account";
import type { RequestOptions } from "../api/client";
import { setGuardianContacts } from "../state/guardianContacts";
import { getValidSession } from "../state/session";

/** Fetches the profile, and stores its guardians unless the session ended during the request. */
export async function loadProfile(options?: RequestOptions) {
  const token = getValidSession()?.token;
  const profile = await getProfile(options);
  if (getValidSession()?.token === token) setGuardianContacts(profile.guardians);
  return profile;
}
