import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { expect, it } from "vitest";
import { insertRow } from "../../dev/factories/insertRow.ts";
import { listEnrollmentsFromMonth } from "../../src/features/family/enrollments/queries.ts";
import { calculateMonthTotal } from "../../src/features/family/enrollments/rules.ts";
import { shiftMonth } from "../../src/time/seoulTime.ts";
import { createReleaseDatabase, upgradeDatabase } from "./releaseDatabase.ts";

const MONTHS = Array.from({ length: 8 }, (_, index) => shiftMonth("2026-08", index));

const itemsArbitrary = fc.array(
  fc.record({
    label: fc.constant("수강료"),
    amountKRW: fc.constantFrom(20_000, 90_000),
    recurrence: fc.constantFrom("monthly", "oneTime"),
    isDiscount: fc.boolean(),
  }),
  { minLength: 1, maxLength: 3 },
);

const enrollmentArbitrary = fc.record({
  items: itemsArbitrary,
  endMonth: fc.constantFrom(null, ...MONTHS.slice(1)),
  feeChanges: fc.uniqueArray(
    fc.record({ month: fc.constantFrom(...MONTHS.slice(2)), items: itemsArbitrary }),
    { selector: ({ month }) => month },
  ),
});

/** The total of `month` as version 1.1.0 computed it. */
function calculateReleaseTotal({ items, endMonth, feeChanges }, month) {
  const period = [{ month: MONTHS[1], items }, ...feeChanges]
    .toSorted((a, b) => a.month.localeCompare(b.month))
    .findLast((candidate) => candidate.month <= month);
  if (!period || (endMonth !== null && month > endMonth)) return 0;
  return period.items
    .filter(({ recurrence }) => recurrence === "monthly" || period.month === month)
    .reduce((total, item) => total + (item.isDiscount ? -1 : 1) * item.amountKRW, 0);
}

/** Stores `enrollments` as version 1.1.0 did, and returns them after the upgrade, in order. */
async function upgradeEnrollments(enrollments) {
  const database = await createReleaseDatabase("1.1.0");
  const childId = (await database.db.query("SELECT id FROM children LIMIT 1")).rows[0].id;
  const ids = [];
  for (const { items, endMonth, feeChanges } of enrollments) {
    const id = randomUUID();
    ids.push(id);
    await insertRow(database.db, "enrollments", {
      id,
      childId,
      label: "학원",
      subject: "math",
      startMonth: MONTHS[1],
      endMonth,
      items: JSON.stringify(items),
      createdAt: new Date(),
    });
    for (const change of feeChanges) {
      await insertRow(database.db, "fee_changes", {
        enrollmentId: id,
        month: change.month,
        items: JSON.stringify(change.items),
      });
    }
  }
  const { db } = await upgradeDatabase(database);
  const upgraded = await listEnrollmentsFromMonth(db, [childId], MONTHS[0]);
  return ids.map((id) => upgraded.find((enrollment) => enrollment.id === id));
}

it("keeps every month's total of 200 generated enrollments", async () => {
  const enrollments = fc.sample(enrollmentArbitrary, { numRuns: 200, seed: 1 });

  const upgraded = await upgradeEnrollments(enrollments);

  expect(upgraded.map((row) => MONTHS.map((month) => calculateMonthTotal(row, month)))).toEqual(
    enrollments.map((row) => MONTHS.map((month) => calculateReleaseTotal(row, month))),
  );
});

it("converts a fee change that only added a one-time item into a one-time cost", async () => {
  const tuition = { label: "수강료", amountKRW: 90_000, recurrence: "monthly", isDiscount: false };
  const textbook = { label: "교재비", amountKRW: 20_000, recurrence: "oneTime", isDiscount: false };
  const feeChanges = [{ month: "2027-01", items: [tuition, textbook] }];

  const [upgraded] = await upgradeEnrollments([{ items: [tuition], endMonth: null, feeChanges }]);

  expect(upgraded).toMatchObject({
    feeChanges: [],
    oneTimeCosts: [{ month: "2027-01", label: "교재비", amountKRW: 20_000 }],
  });
});
