import {
  createAttendanceEvent,
  createEntranceCode,
  ENTRANCE_POSITION,
} from "../../../dev/factories/attendance.ts";
import { createRosterEntry } from "../../../dev/factories/roster.ts";
import { insertReport } from "../../../src/features/academy/attendance/absenceReportQueries.ts";
import type { TestApi } from "../../testApi.ts";
import {
  ADULTS,
  CLASS_MEMBERS,
  MEMBERS,
  USERS,
  type AuthorizationCases,
  type Scenario,
} from "../scenario.ts";
import { createSessionParams, createSessionRequestFactory } from "./classes.ts";

/** Returns a createRequest that creates a student with one scan and adds `input` to their ids. */
function createRequestFactory(input: { query?: object; body?: object } = {}) {
  return async ({ academy, child, student }: Scenario, api: TestApi) => {
    const entry = await createRosterEntry(api, academy.id, { childId: child.id });
    const entryKey = { academyId: academy.id, rosterEntryId: entry.id };
    const event = await createAttendanceEvent(api, entryKey, { studentUserId: student.id });
    return { ...input, params: { ...entryKey, eventId: event.id, date: "2027-01-08" } };
  };
}

const MONTH_INPUT = { query: { month: "2027-01" } };
const REPORT = { kind: "absent", reason: "sick", note: "" } as const;
const EVENT_INPUT = { body: { kind: "out", time: "15:00" } };

export default {
  getEntrance: { allowed: ["director"] },
  setEntrance: { allowed: ["director"], createRequest: () => ({ body: ENTRANCE_POSITION }) },
  reissueEntranceCode: {
    allowed: ["director"],
    async createRequest({ academy }, api) {
      await createEntranceCode(api, academy.id);
      return {};
    },
  },
  recordScan: {
    allowed: ["student"],
    async createRequest({ academy, child }, api) {
      await createRosterEntry(api, academy.id, { childId: child.id });
      return { body: { ...(await createEntranceCode(api, academy.id)), ...ENTRANCE_POSITION } };
    },
  },
  correctOwnScan: {
    allowed: ["student"],
    createRequest: createRequestFactory({ body: { kind: "out" } }),
  },
  getTodayAttendance: { allowed: USERS },
  listChildAttendance: { allowed: ["parent"], createRequest: createRequestFactory(MONTH_INPUT) },
  getAttendanceBook: { allowed: MEMBERS, createRequest: createRequestFactory() },
  getStudentAttendance: {
    allowed: CLASS_MEMBERS,
    createRequest: createRequestFactory(MONTH_INPUT),
  },
  getAttendanceOverview: { allowed: MEMBERS },
  getRollCall: { allowed: CLASS_MEMBERS, createRequest: createSessionRequestFactory() },
  updateRollCall: {
    allowed: CLASS_MEMBERS,
    async createRequest(scenario, api) {
      const params = await createSessionParams(scenario, api);
      return {
        params,
        body: { marks: [{ rosterEntryId: params.rosterEntryId, status: "present" }] },
      };
    },
  },
  listUpcomingClassSessions: { allowed: ADULTS },
  reportAbsence: { allowed: ["parent"], createRequest: createSessionRequestFactory(REPORT) },
  withdrawAbsenceReport: { allowed: ["parent"], createRequest: createSessionRequestFactory() },
  listAbsenceReports: { allowed: MEMBERS },
  decideAbsenceReport: {
    allowed: CLASS_MEMBERS,
    async createRequest(scenario, api) {
      const params = await createSessionParams(scenario, api);
      const author = { userId: scenario.parent.id, childId: scenario.child.id };
      await insertReport(api.db, { ...params, ...REPORT, ...author }, api.clock.now());
      return { params, body: { decision: "excused" } };
    },
  },
  addAttendanceEvent: { allowed: CLASS_MEMBERS, createRequest: createRequestFactory(EVENT_INPUT) },
  correctAttendanceEvent: {
    allowed: CLASS_MEMBERS,
    createRequest: createRequestFactory(EVENT_INPUT),
  },
  deleteAttendanceEvent: { allowed: CLASS_MEMBERS, createRequest: createRequestFactory() },
} satisfies AuthorizationCases;
