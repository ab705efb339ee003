import type { Schemas } from "../../api/types";
import type { FamilyClassSession } from "../family/classSessions";
import { isSameLink } from "../family/fees";
import { getSessionPresence, type Presence } from "./presence";

/** Returns "unrecorded" unless `classSession` is today's, at a linked academy. */
export function findSessionPresence(
  childDays: Schemas["ChildAttendanceDay"][] | undefined,
  classSession: FamilyClassSession,
): Presence {
  const studentSession = childDays
    ?.find((day) => isSameLink(day, classSession))
    ?.classSessions.find(
      ({ date, start }) => date === classSession.date && start === classSession.start,
    );
  return studentSession ? getSessionPresence(studentSession) : "unrecorded";
}
