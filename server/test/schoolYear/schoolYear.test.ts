import { addMinutes } from "date-fns";
import { expect, it } from "vitest";
import { createFamily } from "../../dev/factories/families.ts";
import { createRosterEntry } from "../../dev/factories/roster.ts";
import { getAttendanceBook } from "../../src/features/academy/attendance/bookService.ts";
import { recordCheckIn } from "../../src/features/academy/attendance/checkInService.ts";
import { listAttendanceMonths } from "../../src/features/academy/attendance/monthService.ts";
import { updateRollCall } from "../../src/features/academy/attendance/rollCallService.ts";
import { setClosure } from "../../src/features/academy/classes/calendarService.ts";
import { addMakeUpSession } from "../../src/features/academy/classes/changeService.ts";
import { getDayRange } from "../../src/features/academy/classes/dateRanges.ts";
import { getSessionPeriod } from "../../src/features/academy/classes/sessionRules.ts";
import { listClassSessions } from "../../src/features/academy/classes/sessionService.ts";
import { deleteClass, saveTimetable } from "../../src/features/academy/classes/timetableService.ts";
import { generateReports } from "../../src/features/academy/reports/generationService.ts";
import { changeRosterClasses } from "../../src/features/academy/roster/classService.ts";
import { changeRosterStatus } from "../../src/features/academy/roster/statusService.ts";
import { shiftDate } from "../../src/time/seoulTime.ts";
import { createClassFamily } from "../classCalendar.ts";
import { setUpTestApi } from "../testApi.ts";

const api = setUpTestApi();

const FIRST_DATE = "2026-09-01";
const LAST_DATE = "2027-08-31";
const NEXT_CLASS_ID = "00000000-0000-4000-8000-000000000002";
const SIMULATION_TIMEOUT_MS = 120_000;

const buildSlots = (weekdays, start, end) => weekdays.map((weekday) => ({ weekday, start, end }));
const setClock = (instant) => api.clock.setTime(instant.toISOString());

/** Creates two students named 김민준. The first checks in, and the second is marked in the roll call. */
async function createAcademy() {
  api.clock.setTime(`${FIRST_DATE}T09:00+09:00`);
  const fields = { name: "김민준", enrolledOn: FIRST_DATE };
  const { owner, classId, rosterEntry, child } = await createClassFamily(api, fields);
  const otherChild = (await createFamily(api)).child;
  const namesake = await createRosterEntry(api, owner.academyId, {
    ...fields,
    childId: otherChild.id,
    classIds: [classId],
  });
  return {
    owner,
    classId,
    rosterEntryIds: [rosterEntry.id, namesake.id],
    childIds: [child.id, otherChild.id],
  };
}

/** What the director does on the morning of each date. */
function getChangesByDate({ owner, classId, rosterEntryIds }) {
  const { accountId } = owner;
  const changeStatus = (status, fromDate) =>
    changeRosterStatus(api, owner, { rosterEntryId: rosterEntryIds[0], status, fromDate });
  return {
    "2026-11-10": () =>
      saveTimetable(api, accountId, {
        id: classId,
        name: "중1 정규반",
        slots: buildSlots([2, 5], "19:00", "21:00"),
      }),
    "2027-01-13": () => changeStatus("paused", "2027-01-13"),
    "2027-02-15": () => changeStatus("active", "2027-02-15"),
    async "2027-02-20"() {
      const fromDate = "2027-03-01";
      await saveTimetable(api, accountId, {
        id: NEXT_CLASS_ID,
        name: "중2 정규반",
        slots: buildSlots([1], "17:00", "19:00"),
        fromDate,
      });
      await changeRosterClasses(api, owner, {
        rosterEntryIds,
        fromDate,
        addedClassIds: [NEXT_CLASS_ID],
        removedClassIds: [classId],
      });
    },
    "2027-03-02": () => deleteClass(api, accountId, classId),
    "2027-05-04": () =>
      addMakeUpSession(api, owner, {
        classId: NEXT_CLASS_ID,
        date: "2027-05-08",
        start: "10:00",
        end: "12:00",
        note: "",
        rosterEntryIds: null,
      }),
    "2027-07-20": () =>
      setClosure(api, accountId, {
        startDate: "2027-07-26",
        endDate: "2027-08-06",
        isClosed: true,
        note: "",
      }),
  };
}

/** Both students miss every session on the 20th to 26th of a month. */
async function attendSession({ owner, rosterEntryIds: [scannerId, namesakeId] }, roster) {
  const { id: classSessionId, date } = roster.classSession;
  const { startsAt, endsAt } = getSessionPeriod(roster.classSession);
  const isMissed = date.slice(8) >= "20" && date.slice(8) <= "26";
  if (!isMissed && roster.rosterEntryIds.includes(scannerId)) {
    for (const instant of [addMinutes(startsAt, -5), endsAt]) {
      setClock(instant);
      await recordCheckIn(api, {
        accountId: owner.accountId,
        rosterEntryId: scannerId,
        source: "kiosk",
      });
    }
  }
  setClock(endsAt);
  const marks = [{ rosterEntryId: namesakeId, status: isMissed ? "absent" : "present" }];
  await updateRollCall(api, { ...owner, date, classSessionId }, { marks });
}

/** Returns each student's month as their parent reads it. */
async function listFamilyMonths({ childIds }, month) {
  const months = await Promise.all(
    childIds.map((childId) => listAttendanceMonths(api, { childIds: [childId] }, month)),
  );
  return months.flat();
}

/** Returns what the parents read on the last night of each month. */
async function simulateYear(academy) {
  const changesByDate = getChangesByDate(academy);
  const snapshotsByMonth = new Map();
  for (let date = FIRST_DATE; date <= LAST_DATE; date = shiftDate(date, 1)) {
    api.clock.setTime(`${date}T09:00+09:00`);
    await changesByDate[date]?.();
    for (const roster of await listClassSessions(api.db, academy.owner, getDayRange(date))) {
      if (roster.classSession.state === "scheduled") await attendSession(academy, roster);
    }
    if (shiftDate(date, 1).endsWith("-01")) {
      api.clock.setTime(`${date}T23:59+09:00`);
      snapshotsByMonth.set(date.slice(0, 7), await listFamilyMonths(academy, date.slice(0, 7)));
    }
  }
  return snapshotsByMonth;
}

it(
  "counts each month's held sessions",
  async () => {
    const snapshotsByMonth = await simulateYear(await createAcademy());

    const figures = [...snapshotsByMonth].map(([month, students]) =>
      [
        month,
        ...students.map(({ summary }) => `${summary.attendedCount}/${summary.scheduledCount}`),
      ].join(" "),
    );

    expect(figures).toEqual([
      "2026-09 6/7 6/7",
      "2026-10 5/7 5/7",
      "2026-11 7/9 7/9",
      "2026-12 7/8 7/8",
      "2027-01 3/3 6/8",
      "2027-02 2/4 5/7",
      "2027-03 3/4 3/4",
      "2027-04 3/4 3/4",
      "2027-05 4/5 4/5",
      "2027-06 3/4 3/4",
      "2027-07 2/2 2/2",
      "2027-08 2/3 2/3",
    ]);
  },
  SIMULATION_TIMEOUT_MS,
);

it(
  "keeps every month as it was when it ended",
  async () => {
    const academy = await createAcademy();

    const snapshotsByMonth = await simulateYear(academy);

    for (const [month, snapshot] of snapshotsByMonth) {
      expect(await listFamilyMonths(academy, month)).toEqual(snapshot);
    }
  },
  SIMULATION_TIMEOUT_MS,
);

it(
  "gives the academy's list and the report what the parent's calendar has",
  async () => {
    const academy = await createAcademy();
    const { owner, rosterEntryIds } = academy;

    for (const [period, students] of await simulateYear(academy)) {
      const { reportIds } = await generateReports(api, owner, {
        period,
        language: "ko",
        rosterEntryIds,
      });
      for (const { rosterEntryId, summary, days } of students) {
        const { rows } = await api.db.query(
          "SELECT figures FROM reports WHERE id = ANY ($1) AND roster_entry_id = $2",
          [reportIds, rosterEntryId],
        );
        expect(rows[0].figures.attendance).toEqual(summary);
        for (const { date, classSessions } of days) {
          const { entries } = await getAttendanceBook(api, owner, date, "ko");
          expect(entries.find(({ id }) => id === rosterEntryId).classSessions).toEqual(
            classSessions,
          );
        }
      }
    }
  },
  SIMULATION_TIMEOUT_MS,
);
