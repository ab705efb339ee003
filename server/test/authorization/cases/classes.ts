import { scheduleClass } from "../../../dev/factories/attendance.ts";
import { createRosterEntry } from "../../../dev/factories/roster.ts";
import { getDayRange } from "../../../src/features/academy/classes/dateRanges.ts";
import { listClassSessions } from "../../../src/features/academy/classes/sessionService.ts";
import type { TestApi } from "../../testApi.ts";
import { MANAGERS, MEMBERS, type AuthorizationCases, type Scenario } from "../scenario.ts";

const SESSION_DATE = "2027-01-08";
const NEW_TIME = { date: "2027-01-09", start: "10:00", end: "12:00", note: "" };

/** Puts the scenario's child in a class that meets today, and returns the path parameters. */
export async function createSessionParams({ academy, child }: Scenario, api: TestApi) {
  const { id: rosterEntryId } = await createRosterEntry(api, academy.id, { childId: child.id });
  const entryKey = { academyId: academy.id, rosterEntryId };
  const { classId } = await scheduleClass(api, entryKey, { weekdays: [5] });
  const [roster] = await listClassSessions(
    api.db,
    { classIds: [classId] },
    getDayRange(SESSION_DATE),
  );
  if (!roster) throw new Error(`classId ${classId} has no session on ${SESSION_DATE}`);
  return { rosterEntryId, classId, date: SESSION_DATE, classSessionId: roster.classSession.id };
}

export function createSessionRequestFactory(body?: object) {
  return async (scenario: Scenario, api: TestApi) => ({
    params: await createSessionParams(scenario, api),
    body,
  });
}

export default {
  getAcademyCalendar: { allowed: MEMBERS, createRequest: () => ({ query: { month: "2027-01" } }) },
  setClosure: {
    allowed: MANAGERS,
    createRequest: () => ({
      body: { startDate: "2027-01-11", endDate: "2027-01-15", isClosed: true, note: "" },
    }),
  },
  setHolidayOpen: {
    allowed: MANAGERS,
    createRequest: () => ({ params: { date: "2027-02-08" }, body: { isOpen: true } }),
  },
  setClassSessionCancelled: {
    allowed: MANAGERS,
    createRequest: createSessionRequestFactory({ isCancelled: true, note: "" }),
  },
  moveClassSession: { allowed: MANAGERS, createRequest: createSessionRequestFactory(NEW_TIME) },
  changeSessionVisitors: {
    allowed: MANAGERS,
    createRequest: createSessionRequestFactory({
      rosterEntryIds: [crypto.randomUUID()],
      isVisiting: false,
    }),
  },
  addMakeUpSession: {
    allowed: MANAGERS,
    createRequest: createSessionRequestFactory({ ...NEW_TIME, rosterEntryIds: null }),
  },
} satisfies AuthorizationCases;
