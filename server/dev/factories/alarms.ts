import { randomUUID } from "node:crypto";
import { insertAlarm } from "../../src/features/family/safety/alarmQueries.ts";
import type { FactoryContext } from "./insertRow.ts";

/** Stores an alarm that starts now. Sends no push. */
export async function createAlarm({ db, clock }: FactoryContext, childId: string) {
  const alarmKey = { childId, alarmId: randomUUID() };
  await insertAlarm(db, { ...alarmKey, startedAt: clock.now() }, clock.now());
  return alarmKey;
}
