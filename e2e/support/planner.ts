import { randomUUID } from "node:crypto";
import type { RequestBody, Schemas } from "../../src/api/types";
import { getSeoulDate } from "./clock";
import type { ServerDriver, TestUser } from "./ServerDriver";

type NewEnrollment = RequestBody<"createEnrollment">;

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

export function getLastYear(): number {
  return Number(getSeoulDate().slice(0, 4)) - 1;
}

export function buildSchedule(weekdays: number[], start: string, end: string) {
  return { fromDate: "2020-01-01", slots: weekdays.map((weekday) => ({ weekday, start, end })) };
}

/** An enrollment that began in January of last year. */
export function buildEnrollment(
  label: string,
  amountKRW: number,
  overrides: Partial<NewEnrollment> = {},
): NewEnrollment {
  return {
    id: randomUUID(),
    academyId: null,
    label,
    subject: "math",
    startMonth: `${getLastYear()}-01`,
    endMonth: null,
    items: [{ label: "수업료", amountKRW, isDiscount: false }],
    ...overrides,
  };
}

export async function addChild(
  server: ServerDriver,
  parent: TestUser,
  child: { name: string; grade: Schemas["ChildGrade"] },
  enrollments: NewEnrollment[],
): Promise<string> {
  const childId = randomUUID();
  await server.callApi(parent, "createChild", { body: { id: childId, ...child } });
  for (const body of enrollments) {
    await server.callApi(parent, "createEnrollment", { path: { childId }, body });
  }
  return childId;
}

export async function compareAcademy(server: ServerDriver, parent: TestUser, academyName: string) {
  const { items } = await server.callApi(null, "searchAcademies", {
    query: { searchText: academyName },
  });
  const entries = items.slice(0, 1).map(({ id, price }) => ({
    academyId: id,
    courseId: price?.course.id ?? null,
    hours: null,
    coveredHours: null,
    quotedFeeKRW: null,
    addedExtras: [],
  }));
  await server.callApi(parent, "saveComparison", { body: { entries } });
}
