import { expect, it } from "vitest";
import { closeAccount, getAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createPayment } from "../../../../dev/factories/billing.ts";
import {
  buildFeeItem,
  buildOneTimeCost,
  buildSchedule,
  createEnrollment,
} from "../../../../dev/factories/enrollments.ts";
import { createFamily } from "../../../../dev/factories/families.ts";
import { createRosterFamily } from "../../../../dev/factories/roster.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

const getTuition = async (user) => (await api.as(user).get("/me/tuition")).body;
const listEstimates = async (user) => (await api.as(user).get("/me/refund-estimates")).body.items;

async function getEstimates(overrides) {
  const { parent, child } = await createFamily(api);
  await createEnrollment(api, child.id, { items: [buildFeeItem(300_000)], ...overrides });
  return listEstimates(parent);
}

it("returns the dates on which the refund of 13 sessions drops", async () => {
  const [estimate] = await getEstimates({ schedule: buildSchedule([1, 3, 5], "16:00", "17:00") });

  expect(estimate.steps).toMatchObject([
    { firstDate: "2027-01-01", lastDate: "2027-01-10", refundKRW: 200_000 },
    { firstDate: "2027-01-11", lastDate: "2027-01-14", refundKRW: 150_000 },
    { firstDate: "2027-01-15", lastDate: "2027-01-31", refundKRW: 0 },
  ]);
});

it("excludes one-time costs from the estimate", async () => {
  const [estimate] = await getEstimates({ oneTimeCosts: [buildOneTimeCost("2027-01", 20_000)] });

  expect(estimate.amountKRW).toBe(300_000);
});

it("also estimates the period that starts on paymentDay", async () => {
  expect(await getEstimates({ paymentDay: 25 })).toMatchObject([
    { periodKind: "calendarMonth", startDate: "2027-01-01", endDate: "2027-01-31" },
    { periodKind: "paymentDay", startDate: "2026-12-25", endDate: "2027-01-24" },
  ]);
});

it("returns no estimate for an ended enrollment", async () => {
  expect(await getEstimates({ endMonth: "2026-12" })).toEqual([]);
});

it("omits a closed account's unpaid invoice", async () => {
  const { parent, academy } = await createRosterFamily(api);
  await closeAccount(api, await getAcademyOwner(api, academy.id));

  expect((await getTuition(parent)).invoices).toEqual([]);
});

it("returns a closed account's paid invoice", async () => {
  const family = await createRosterFamily(api);
  await createPayment(api, family);
  await closeAccount(api, family.owner);

  expect((await getTuition(family.parent)).invoices).toMatchObject([{ balanceKRW: 0 }]);
});

it("returns the due date of next month's invoice", async () => {
  const { parent } = await createRosterFamily(api, { rosterEntry: { paymentDay: 31 } });

  expect((await getTuition(parent)).uninvoicedMonths).toMatchObject([
    { month: "2027-02", dueOn: "2027-02-28" },
  ]);
});

const PAUSED = { rosterEntry: { status: "paused", statusFromDate: "2026-12-20" } };

it("returns no due date for the whole months of a pause", async () => {
  const { parent } = await createRosterFamily(api, PAUSED);

  expect((await getTuition(parent)).uninvoicedMonths).toMatchObject([
    { month: "2027-01", dueOn: null },
    { month: "2027-02", dueOn: null },
  ]);
});

it("returns no estimate for a whole month of a pause", async () => {
  const { parent, child, academy } = await createRosterFamily(api, PAUSED);
  await createEnrollment(api, child.id, { academyId: academy.id });

  expect(await listEstimates(parent)).toEqual([]);
});

it("returns a linked academy's invoice with its balance", async () => {
  const { parent, academy } = await createRosterFamily(api);

  expect((await getTuition(parent)).invoices).toMatchObject([
    { academyId: academy.id, month: "2027-01", dueOn: "2027-01-05", balanceKRW: 300_000 },
  ]);
});
