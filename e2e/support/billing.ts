import { randomUUID } from "node:crypto";
import type { RequestBody } from "../../src/api/types";
import { getSeoulDate } from "./clock";
import type { ServerDriver, TestUser } from "./ServerDriver";

type NewEntry = RequestBody<"addRosterEntries">["entries"][number];

interface Owner {
  director: TestUser;
  academy: { id: string };
}

/** YYYY-MM in Seoul. */
export const CURRENT_MONTH = getSeoulDate().slice(0, 7);

export async function addStudent(
  server: ServerDriver,
  owner: Owner,
  overrides: Partial<NewEntry> = {},
) {
  const rosterEntry: NewEntry = {
    id: randomUUID(),
    name: "김민준",
    grade: "middle1",
    status: "active",
    enrolledOn: "2026-03-02",
    paymentDay: 31,
    amountKRW: 300_000,
    classIds: [],
    ...overrides,
  };
  await server.callApi(owner.director, "addRosterEntries", {
    path: { academyId: owner.academy.id },
    body: { entries: [rosterEntry] },
  });
  return { ...owner, rosterEntry };
}

/** Oldest first. */
export async function listInvoices(
  server: ServerDriver,
  { director, academy, rosterEntry }: Owner & { rosterEntry: { id: string } },
) {
  const path = { academyId: academy.id, rosterEntryId: rosterEntry.id };
  return (await server.callApi(director, "getRosterEntry", { path })).invoices;
}
