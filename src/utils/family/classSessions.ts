import { parseISO } from "date-fns/parseISO";
import type { Schemas } from "../../api/types";
import { MONDAY_TO_SUNDAY, shiftDate } from "../dates";
import { MINUTES_PER_HOUR } from "../directory/courses";
import { convertToHours } from "../listing/timetableLayout";
import { isActiveInMonth, isSameLink } from "./fees";

type ScheduledEnrollment = Schemas["ScheduledEnrollment"];

/** One dated class of a child, from an enrollment's weekly times or from a linked academy. */
export type FamilyClassSession = Omit<Schemas["LinkedClassSession"], "isAllDay"> &
  Pick<ScheduledEnrollment, "childId" | "academyId" | "label" | "subject" | "escortNote"> & {
    /** Null for a linked academy that the family has not recorded. */
    enrollmentId: string | null;
  };

export interface Overlap {
  first: FamilyClassSession;
  second: FamilyClassSession;
  minuteCount: number;
}

export function getWeekday(date: string): number {
  return parseISO(date).getDay();
}

/** Lists Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const dayIndex = MONDAY_TO_SUNDAY.indexOf(getWeekday(date));
  return MONDAY_TO_SUNDAY.map((_, index) => shiftDate(date, index - dayIndex));
}

export function countMinutes({ start, end }: { start: string; end: string }): number {
  return Math.round((convertToHours(end) - convertToHours(start)) * MINUTES_PER_HOUR);
}

/** The first schedule also covers the days before it. */
function getSlots({ schedules }: ScheduledEnrollment, date: string) {
  const schedule = schedules.filter(({ fromDate }) => fromDate <= date).at(-1) ?? schedules[0];
  return schedule?.slots.filter(({ weekday }) => weekday === getWeekday(date)) ?? [];
}

function expandWeeklyTimes(enrollment: ScheduledEnrollment, date: string): FamilyClassSession[] {
  if (!isActiveInMonth(enrollment, date.slice(0, 7))) return [];
  const { id: enrollmentId, childId, academyId, label, subject, escortNote } = enrollment;
  const details = { enrollmentId, childId, academyId, label, subject, escortNote };
  return getSlots(enrollment, date).map(({ start, end }) => ({
    ...details,
    date,
    start,
    end,
    status: "scheduled",
  }));
}

function labelLinkedSessions(
  linked: Schemas["LinkedSchedule"],
  enrollments: ScheduledEnrollment[],
): FamilyClassSession[] {
  const timedSessions = linked.classSessions.filter(({ isAllDay }) => !isAllDay);
  return timedSessions.map((classSession) => {
    const enrollment = enrollments.find(
      (candidate) =>
        isSameLink(candidate, linked) && isActiveInMonth(candidate, classSession.date.slice(0, 7)),
    );
    return {
      ...classSession,
      childId: linked.childId,
      academyId: linked.academyId,
      label: linked.academyName,
      enrollmentId: enrollment?.id ?? null,
      subject: enrollment?.subject ?? linked.subject,
      escortNote: enrollment?.escortNote ?? null,
    };
  });
}

/** Lists the classes on `dates` in time order. A linked academy's sessions replace typed times. */
export function listClassSessions(
  enrollments: ScheduledEnrollment[],
  linkedSchedules: Schemas["LinkedSchedule"][],
  dates: string[],
): FamilyClassSession[] {
  const typedSessions = enrollments
    .filter((enrollment) => !linkedSchedules.some((linked) => isSameLink(linked, enrollment)))
    .flatMap((enrollment) => dates.flatMap((date) => expandWeeklyTimes(enrollment, date)));
  const linkedSessions = linkedSchedules
    .flatMap((linked) => labelLinkedSessions(linked, enrollments))
    .filter(({ date }) => dates.includes(date));
  return [...typedSessions, ...linkedSessions].sort((a, b) =>
    (a.date + a.start).localeCompare(b.date + b.start),
  );
}

export function excludeCancelled(classSessions: FamilyClassSession[]): FamilyClassSession[] {
  return classSessions.filter(({ status }) => status !== "cancelled");
}

/** Finds the pairs that one child cannot both attend. `classSessions` are in time order. */
export function findOverlaps(classSessions: FamilyClassSession[]): Overlap[] {
  const heldSessions = excludeCancelled(classSessions);
  return heldSessions.flatMap((first, index) =>
    heldSessions
      .slice(index + 1)
      .filter(
        ({ childId, date, start }) =>
          childId === first.childId && date === first.date && start < first.end,
      )
      .map((second) => {
        const end = first.end < second.end ? first.end : second.end;
        return { first, second, minuteCount: countMinutes({ start: second.start, end }) };
      }),
  );
}
