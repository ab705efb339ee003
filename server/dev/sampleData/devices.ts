import { subHours } from "date-fns";
import type { FactoryContext } from "../factories/insertRow.ts";
import { SAMPLE_USERS } from "./accounts.ts";

const SAMPLE_DEVICES = [
  { user: SAMPLE_USERS.parent, deviceName: "Galaxy Tab S10", idleHours: 5 },
  { user: SAMPLE_USERS.student, deviceName: "Galaxy A36", idleHours: 1 },
  { user: SAMPLE_USERS.director, deviceName: "iPad Air", idleHours: 20 },
];

/** Names the session that each sample user was created with. */
export async function loadSampleDevices({ db, clock }: FactoryContext): Promise<void> {
  for (const { user, deviceName, idleHours } of SAMPLE_DEVICES) {
    await db.query(
      "UPDATE sessions SET device_name = $2, created_at = $3, last_used_at = $3 WHERE user_id = $1",
      [user.id, deviceName, subHours(clock.now(), idleHours)],
    );
  }
}
