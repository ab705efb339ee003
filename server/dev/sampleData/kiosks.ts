import { subDays } from "date-fns";
import { recordKioskUse } from "../../src/features/academy/kiosks/queries.ts";
import { createKiosk } from "../../src/features/academy/kiosks/service.ts";
import { getAcademyOwner } from "../factories/academyOwners.ts";
import type { FactoryContext } from "../factories/insertRow.ts";
import { KIOSK_NAME } from "../factories/kiosks.ts";
import { SAMPLE_ACADEMY_ID } from "./directory.ts";

export async function loadSampleKiosk(context: FactoryContext): Promise<void> {
  const { db, clock } = context;
  const owner = await getAcademyOwner(context, SAMPLE_ACADEMY_ID);
  const setupClock = { now: () => subDays(clock.now(), 90) };
  const { id } = await createKiosk({ db, clock: setupClock }, owner, KIOSK_NAME);
  await recordKioskUse(db, id, clock.now());
}
