import type { Schemas } from "../../../src/api/types";
import { createRefusal, findById } from "../errors";
import type { FakeHandlers } from "../types";

export function createClassSessionRoutes() {
  const calendar: Schemas["AcademyCalendar"] = {
    hasHolidayData: true,
    days: [],
    classSessions: [],
  };
  const students: Schemas["RollCallStudent"][] = [];
  const childSessions: Schemas["ChildSession"][] = [];
  const reportedAbsences: Schemas["ReportedAbsence"][] = [];

  const handlers: FakeHandlers = {
    getAcademyCalendar: () => calendar,
    setClosure({ body: { startDate, endDate, isClosed, note } }) {
      const days = calendar.days.filter(({ date }) => startDate <= date && date <= endDate);
      for (const day of days) Object.assign(day, { isClosed, closureNote: isClosed ? note : null });
    },
    setHolidayOpen({ path, body }) {
      for (const day of calendar.days.filter(({ date }) => date === path.date))
        day.isClosed = !body.isOpen;
    },
    setClassSessionCancelled({ path, body: { isCancelled, note } }) {
      const state = isCancelled ? "cancelled" : "scheduled";
      Object.assign(findById(calendar.classSessions, path.classSessionId), { state, note });
    },
    moveClassSession: ({ path, body }) =>
      Object.assign(findById(calendar.classSessions, path.classSessionId), body, { kind: "moved" }),
    addMakeUpSession: () => undefined,

    getRollCall: ({ path }) => ({
      classSession: findById(calendar.classSessions, path.classSessionId),
      instructorNames: ["Jung"],
      students,
    }),
    changeSessionVisitors: () => undefined,
    updateRollCall({ body }) {
      for (const { rosterEntryId, status } of body.marks) {
        const student = findById(students, rosterEntryId);
        Object.assign(student, {
          status: status ?? student.unmarkedStatus,
          isMarked: status !== null,
        });
      }
    },

    listUpcomingClassSessions: () => ({ items: childSessions }),
    reportAbsence({ path, body }) {
      findById(childSessions, path.classSessionId).report = {
        ...body,
        decision: "pending",
        reportedAt: new Date().toISOString(),
      };
    },
    withdrawAbsenceReport({ path }) {
      findById(childSessions, path.classSessionId).report = null;
    },
    listAbsenceReports: () => ({ items: reportedAbsences }),
    decideAbsenceReport({ path, body }) {
      const absence = reportedAbsences.find(
        ({ rosterEntryId }) => rosterEntryId === path.rosterEntryId,
      );
      if (!absence) throw createRefusal(404, "notFound");
      absence.report.decision = body.decision;
    },
  };
  return { calendar, students, childSessions, reportedAbsences, handlers };
}
