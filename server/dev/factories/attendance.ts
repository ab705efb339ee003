import { randomUUID } from "node:crypto";
import type { Context } from "../../src/dependencies.ts";
import type { AttendanceKind } from "../../src/features/academy/attendance/schemas.ts";
import { getEntrance, setEntrance } from "../../src/features/academy/entrance/service.ts";
import { parseSeoulDateTime } from "../../src/time/seoulTime.ts";
import { createClass } from "./academyMembers.ts";
import { getAcademyOwner } from "./academyOwners.ts";
import { insertRow, insertRows, type FactoryContext } from "./insertRow.ts";
import { createRosterFamily } from "./roster.ts";

interface EntryKey {
  academyId: string;
  rosterEntryId: string;
}

type SigningContext = Pick<Context, "db" | "clock" | "settings">;

/** Also the sample academy's entrance. */
export const ENTRANCE_POSITION = { lat: 37.4994, lng: 127.0605 };
const METERS_PER_LATITUDE_DEGREE = 111_195;

/** Returns the point `distanceM` north of ENTRANCE_POSITION. */
export function createPointAtDistance(distanceM: number) {
  return {
    ...ENTRANCE_POSITION,
    lat: ENTRANCE_POSITION.lat + distanceM / METERS_PER_LATITUDE_DEGREE,
  };
}

/** Returns the fields of the academy's current QR code. */
export async function getEntranceCode(context: SigningContext, academyId: string) {
  const { accountId } = await getAcademyOwner(context, academyId);
  const { code } = await getEntrance(context, accountId);
  if (!code) throw new Error(`academyId ${academyId} has no entrance code`);
  return { academyId, signature: code.signature };
}

export async function createEntranceCode(context: SigningContext, academyId: string) {
  await setEntrance(context, await getAcademyOwner(context, academyId), ENTRANCE_POSITION);
  return getEntranceCode(context, academyId);
}

/** `createRosterFamily`, with an entrance code that its student can scan. */
export async function createScanningFamily(
  context: SigningContext,
  overrides?: Parameters<typeof createRosterFamily>[1],
) {
  const family = await createRosterFamily(context, overrides);
  const entryKey = { academyId: family.academy.id, rosterEntryId: family.rosterEntry.id };
  return { ...family, entryKey, code: await createEntranceCode(context, family.academy.id) };
}

/** Creates a weekly class whose only student is the roster entry. Weekday 0 is Sunday. */
export async function scheduleClass(
  context: FactoryContext,
  { academyId, rosterEntryId }: EntryKey,
  schedule: { weekdays: number[]; name?: string; startTime?: string; endTime?: string },
) {
  const { weekdays, name = "중1 정규반", startTime = "16:00", endTime = "18:00" } = schedule;
  const { db } = context;
  const { id: classId } = await createClass(context, academyId, name);
  await insertRows(
    db,
    "timetable_slots",
    weekdays.map((weekday) => ({ classId, weekday, startTime, endTime })),
  );
  await insertRow(db, "roster_classes", { rosterEntryId, classId });
  return { classId };
}

/** Creates an accepted event without a notification. */
export async function createAttendanceEvent(
  context: FactoryContext,
  { academyId, rosterEntryId }: EntryKey,
  overrides: { kind?: AttendanceKind; at?: Date; studentUserId?: string } = {},
) {
  const { accountId } = await getAcademyOwner(context, academyId);
  const event = { id: randomUUID(), kind: "in", at: context.clock.now(), ...overrides };
  await insertRow(context.db, "attendance_events", {
    accountId,
    rosterEntryId,
    ...event,
    accepted: true,
  });
  return event;
}

/** Creates an arrival at 15:55 on each of `dates` (YYYY-MM-DD). */
export async function createVisits(context: FactoryContext, entryKey: EntryKey, dates: string[]) {
  for (const date of dates) {
    await createAttendanceEvent(context, entryKey, { at: parseSeoulDateTime(date, "15:55") });
  }
}
