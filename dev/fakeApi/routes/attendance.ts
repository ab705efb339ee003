import type { Schemas } from "../../../src/api/types";
import { getSeoulDate } from "../../../src/utils/dates";
import { findById } from "../errors";
import type { FakeHandlers } from "../types";
import { OWNED_ACADEMY } from "./director";

export function createAttendanceRoutes() {
  const childDays: Schemas["ChildAttendanceDay"][] = [];
  const book: Omit<Schemas["AttendanceBook"], "date"> = {
    isClosed: false,
    hasEntranceCode: true,
    entries: [],
  };
  const entrance: Schemas["Entrance"] = { code: null, position: null, dongPosition: null };
  const scanResult: Schemas["ScanResult"] = {
    event: {
      id: "scan",
      kind: "in",
      at: "2027-01-08T06:58:00.000Z",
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
    setClosureDay: ({ body }) => Object.assign(book, body),
    setExcusedAbsence: ({ path, body }) =>
      Object.assign(findById(book.entries, path.rosterEntryId), body),
    addAttendanceEvent({ path, body }) {
      const { events } = findById(book.entries, path.rosterEntryId);
      const at = new Date(`${path.date}T${body.time}+09:00`).toISOString();
      events.push({
        id: `${path.rosterEntryId}-${events.length}`,
        kind: body.kind,
        at,
        distanceM: null,
        isCorrected: false,
      });
    },
  };
  return { childDays, book, entrance, scanResult, handlers };
}
