import type { Schemas } from "../../../src/api/types";
import { getSeoulDate } from "../../../src/utils/dates";
import { findById } from "../errors";
import type { FakeHandlers } from "../types";
import { OWNED_ACADEMY } from "./director";

export function createAttendanceRoutes() {
  const childDays: Schemas["ChildAttendanceDay"][] = [];
  const openDay = { isClosed: false, holidayName: null, closureNote: null };
  const book: Omit<Schemas["AttendanceBook"], "date"> = {
    ...openDay,
    classSessions: [],
    entries: [],
  };
  const overview: Omit<Schemas["AttendanceOverview"], "date"> = {
    ...openDay,
    classSessions: [],
    unrecordedSessions: [],
    pendingReportCount: 0,
    hasEntranceCode: true,
  };
  const entrance: Schemas["Entrance"] = { code: null, position: null, dongPosition: null };
  const scanResult: Schemas["ScanResult"] = {
    event: {
      id: "scan",
      kind: "in",
      at: "2027-01-08T06:58:00.000Z",
      source: "scan",
      distanceM: 80,
      isCorrected: false,
    },
    academyName: OWNED_ACADEMY.name,
    isDuplicate: false,
    isCorrectable: true,
  };

  const handlers: FakeHandlers = {
    recordScan: () => scanResult,
    correctOwnScan: ({ body }) => Object.assign(scanResult.event, body),
    getTodayAttendance: () => ({ date: getSeoulDate(), items: childDays }),
    getEntrance: () => entrance,
    setEntrance: ({ body }) => Object.assign(entrance, { position: body }),
    getAttendanceBook: ({ path }) => ({ ...book, date: path.date }),
    getAttendanceOverview: () => ({ ...overview, date: getSeoulDate() }),
    addAttendanceEvent({ path, body }) {
      const { events } = findById(book.entries, path.rosterEntryId);
      const at = new Date(`${path.date}T${body.time}+09:00`).toISOString();
      events.push({
        id: `${path.rosterEntryId}-${events.length}`,
        kind: body.kind,
        at,
        source: "member",
        distanceM: null,
        isCorrected: false,
      });
    },
  };
  return { childDays, book, overview, entrance, scanResult, handlers };
}
