import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import type { TFunction } from "i18next";
import { fieldLimits } from "../../src/api/fieldLimits";
import type { RosterEntryValues } from "../../src/types/roster";
import type { AppDriver } from "./AppDriver";
import type { ServerDriver, TestUser } from "./ServerDriver";

const ENTRY_VALUES: RosterEntryValues = {
  name: "이서연",
  school: null,
  grade: "middle1",
  birthDate: null,
  contacts: [],
  note: null,
  status: "active",
  enrolledOn: "2026-01-01",
  paymentDay: 5,
  amountKRW: null,
  classIds: [],
};

/** Adds a student without a linked family, and returns the roster entry's id. */
export async function addStudent(
  server: ServerDriver,
  { director, academy }: { director: TestUser; academy: { id: string } },
  overrides: Partial<RosterEntryValues>,
): Promise<string> {
  const entry = { ...ENTRY_VALUES, ...overrides, id: randomUUID() };
  await server.callApi(director, "addRosterEntries", {
    path: { academyId: academy.id },
    body: { entries: [entry] },
  });
  return entry.id;
}

/** Adds students named "Student 0000", "Student 0001" and so on, and returns their ids. */
export async function addNumberedStudents(
  server: ServerDriver,
  { director, academy }: { director: TestUser; academy: { id: string } },
  studentCount: number,
): Promise<string[]> {
  const entries = Array.from({ length: studentCount }, (_, index) => ({
    ...ENTRY_VALUES,
    id: randomUUID(),
    name: `Student ${String(index).padStart(4, "0")}`,
  }));
  const batchSize = fieldLimits.addRosterEntries.entries;
  for (let index = 0; index < studentCount; index += batchSize) {
    await server.callApi(director, "addRosterEntries", {
      path: { academyId: academy.id },
      body: { entries: entries.slice(index, index + batchSize) },
    });
  }
  return entries.map(({ id }) => id);
}

/** Selects everyone in the open student picker and confirms. */
export async function selectAllStudents(app: AppDriver, t: TFunction, studentCount: number) {
  const allChip = app.page.getByRole("checkbox", {
    name: `${t("roster.filter.all")} ${studentCount}`,
  });
  await allChip.click();
  await app.pressButton(t("roster.picker.confirm", { count: studentCount }));
  await expect(allChip).toBeHidden();
}
