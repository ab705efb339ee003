import { randomUUID } from "node:crypto";
import type { ChildGrade } from "../../src/domain/enums.ts";
import { insertRosterLink } from "../../src/features/academy/rosterLinks/queries.ts";
import { formatSeoulMonth } from "../../src/time/seoulTime.ts";
import type { AcademyFields } from "./academies.ts";
import { createAcademyOwner, getAcademyOwner } from "./academyOwners.ts";
import { createFamily } from "./families.ts";
import { insertRow, insertRows, type FactoryContext } from "./insertRow.ts";

export interface RosterEntryFields {
  id: string;
  name: string;
  grade: ChildGrade | null;
  status: "active" | "paused" | "withdrawn";
  enrolledOn: string;
  paymentDay: number;
  amountKRW: number | null;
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
  const { classIds, childId, readableFrom, ...columns } = entry;
  const { accountId } = await getAcademyOwner({ db, clock }, academyId);
  await insertRow(db, "roster_entries", { ...columns, accountId, createdAt: clock.now() });
  if (childId) {
    const dates = { linkedAt: clock.now(), readableFrom: readableFrom?.toISOString() ?? null };
    await insertRosterLink(db, { rosterEntryId: entry.id, childId }, dates);
  }
  await insertRows(
    db,
    "roster_classes",
    classIds.map((classId) => ({ rosterEntryId: entry.id, classId })),
  );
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
