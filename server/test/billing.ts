import { createClass } from "../dev/factories/academyMembers.ts";
import { createAcademyOwner } from "../dev/factories/academyOwners.ts";
import { createFamily } from "../dev/factories/families.ts";
import { insertRows } from "../dev/factories/insertRow.ts";
import { createRosterEntry, type RosterEntryFields } from "../dev/factories/roster.ts";
import { listEntryInvoices } from "../src/features/academy/billing/invoiceQueries.ts";
import { issueInvoicesJob } from "../src/features/academy/billing/jobs.ts";
import type { TestApi } from "./testApi.ts";

/**
 * Creates a linked student who pays 300,000 on the 5th. The class meets on Mondays, Tuesdays and
 * Thursdays: 12 times in January 2027, from the 4th to the 28th.
 */
export async function createBilledStudent(
  api: TestApi,
  overrides: Partial<RosterEntryFields> = {},
) {
  const { director, academy, owner } = await createAcademyOwner(api);
  const family = await createFamily(api);
  const { id: classId } = await createClass(api, academy.id);
  const slots = [1, 2, 4].map((weekday) => ({
    classId,
    weekday,
    startTime: "16:00",
    endTime: "18:00",
  }));
  await insertRows(api.db, "timetable_slots", slots);
  const rosterEntry = await createRosterEntry(api, academy.id, {
    childId: family.child.id,
    classIds: [classId],
    ...overrides,
  });
  return { director, academy, owner, ...family, rosterEntry };
}

/** Sets the clock to noon in Seoul. A session expires as months pass, so call services after it. */
export function setDate(api: TestApi, date: string): void {
  api.clock.setTime(`${date}T12:00:00+09:00`);
}

export function runInvoiceJobOn(api: TestApi, date: string): Promise<void> {
  setDate(api, date);
  return issueInvoicesJob.execute({}, api);
}

export function listStudentInvoices(
  api: TestApi,
  { rosterEntry }: { rosterEntry: { id: string } },
) {
  return listEntryInvoices(api.db, [rosterEntry.id]);
}
