import { randomUUID } from "node:crypto";
import type { ChildGrade } from "../../src/domain/enums.ts";
import { getSchoolYear } from "../../src/domain/schoolGrade.ts";
import { issueDueInvoices } from "../../src/features/academy/billing/issueService.ts";
import type { Contact, RosterStatus } from "../../src/features/academy/rosterEntries/schemas.ts";
import { insertRosterLink } from "../../src/features/academy/rosterLinks/queries.ts";
import { formatSeoulMonth, parseSeoulDateTime } from "../../src/time/seoulTime.ts";
import type { AcademyFields } from "./academies.ts";
import { createAcademyOwner, getAcademyOwner } from "./academyOwners.ts";
import { createFamily } from "./families.ts";
import { insertRow, insertRows, type FactoryContext } from "./insertRow.ts";

export interface RosterEntryFields {
  id: string;
  name: string;
  grade: ChildGrade | null;
  attendanceNumber?: number;
  school?: string;
  birthDate?: string;
  contacts?: Contact[];
  note?: string;
  status: RosterStatus;
  /** The first day of a status other than active. The default is enrolledOn. */
  statusFromDate?: string;
  enrolledOn: string;
  paymentDay: number;
  amountKRW: number | null;
  /** The first day of the first month to bill. */
  nextInvoiceMonth: string;
  childId: string | null;
  classIds: string[];
  /** Set for a family that is not the entry's first. */
  readableFrom?: Date;
}

/** Creates an active entry whose first invoice is the current month's. */
export async function createRosterEntry(
  { db, clock }: FactoryContext,
  academyId: string,
  overrides: Partial<RosterEntryFields> = {},
) {
  const entry: RosterEntryFields = {
    id: randomUUID(),
    name: "김민준",
    grade: "middle1",
    status: "active",
    enrolledOn: "2026-01-01",
    paymentDay: 5,
    amountKRW: 300_000,
    nextInvoiceMonth: `${formatSeoulMonth(clock.now())}-01`,
    childId: null,
    classIds: [],
    ...overrides,
  };
  const { classIds, childId, readableFrom, status, statusFromDate, ...columns } = entry;
  const { accountId } = await getAcademyOwner({ db, clock }, academyId);
  await insertRow(db, "roster_entries", {
    ...columns,
    accountId,
    gradeSchoolYear: getSchoolYear(formatSeoulMonth(clock.now())),
    contacts: JSON.stringify(entry.contacts ?? []),
    // No month before an entry was added is billed.
    createdAt: overrides.nextInvoiceMonth
      ? parseSeoulDateTime(overrides.nextInvoiceMonth)
      : clock.now(),
  });
  if (status !== "active") {
    const fromDate = statusFromDate ?? entry.enrolledOn;
    await insertRow(db, "roster_status_changes", { rosterEntryId: entry.id, status, fromDate });
  }
  if (childId) {
    const dates = { linkedAt: clock.now(), readableFrom: readableFrom?.toISOString() ?? null };
    await insertRosterLink(db, { rosterEntryId: entry.id, childId }, dates);
  }
  await insertRows(
    db,
    "roster_classes",
    classIds.map((classId) => ({ rosterEntryId: entry.id, classId })),
  );
  await issueDueInvoices({ db, clock }, [entry.id]);
  return entry;
}

/** Creates a director's academy, a family, and the roster entry that is linked to its child. */
export async function createRosterFamily(
  context: FactoryContext,
  overrides: { academy?: Partial<AcademyFields>; rosterEntry?: Partial<RosterEntryFields> } = {},
) {
  const { director, academy, owner } = await createAcademyOwner(context, overrides.academy);
  const family = await createFamily(context);
  const rosterEntry = await createRosterEntry(context, academy.id, {
    childId: family.child.id,
    ...overrides.rosterEntry,
  });
  return { director, academy, owner, ...family, rosterEntry };
}
