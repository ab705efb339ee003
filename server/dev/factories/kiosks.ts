import { createKiosk } from "../../src/features/academy/kiosks/service.ts";
import type { FactoryContext } from "./insertRow.ts";
import { createRosterFamily, type RosterEntryFields } from "./roster.ts";

export const KIOSK_NAME = "입구 태블릿";
export const ATTENDANCE_NUMBER = 2741;

/** Creates a linked student who has ATTENDANCE_NUMBER, and a kiosk of their academy. */
export async function createKioskFamily(
  context: FactoryContext,
  overrides: Partial<RosterEntryFields> = {},
) {
  const family = await createRosterFamily(context, {
    rosterEntry: { attendanceNumber: ATTENDANCE_NUMBER, ...overrides },
  });
  return { ...family, kiosk: await createKiosk(context, family.owner, KIOSK_NAME) };
}
