import type { Schemas } from "../../api/types";
import type { FamilyClassSession } from "../family/classSessions";
import { isSameLink } from "../family/fees";

/** Returns the academy's record of one of the family's classes, if it is today's and linked. */
export function findStudentSession(
  childDays: Schemas["ChildAttendanceDay"][] | undefined,
  classSession: FamilyClassSession,
): Schemas["StudentSession"] | undefined {
  return childDays
    ?.find((day) => isSameLink(day, classSession))
    ?.classSessions.find(
      ({ date, start }) => date === classSession.date && start === classSession.start,
    );
}
