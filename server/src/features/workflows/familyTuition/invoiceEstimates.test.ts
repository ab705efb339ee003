import { expect, it } from "vitest";
import { createPayment } from "../../../../dev/factories/billing.ts";
import { buildFeeItem, createEnrollment } from "../../../../dev/factories/enrollments.ts";
import { createBilledStudent, runInvoiceJobOn } from "../../../../test/billing.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { listDates, shiftDate } from "../../../time/seoulTime.ts";
import { editBillingSettings } from "../../academy/billing/settingsService.ts";
import { previewSettlement } from "../../academy/billing/settlementService.ts";
import { changeRosterStatus } from "../../academy/roster/statusService.ts";
import { listRefundEstimates } from "./service.ts";

const api = setUpTestApi();

/** The family has recorded 250,000, whatever the academy bills. */
async function createEnrolledStudent(overrides = {}) {
  const student = await createBilledStudent(api, overrides);
  const fields = { academyId: student.academy.id, items: [buildFeeItem(250_000)] };
  await createEnrollment(api, student.child.id, fields);
  return student;
}

async function findInvoiceEstimate({ child }) {
  const refundEstimates = await listRefundEstimates(api, [child.id]);
  return refundEstimates.find(({ invoiceId }) => invoiceId !== null);
}

const buildWithdrawal = ({ rosterEntry }, fromDate) => ({
  rosterEntryId: rosterEntry.id,
  status: "withdrawn",
  fromDate,
});

it("estimates from the invoice's amount", async () => {
  const student = await createEnrolledStudent({ amountKRW: 280_000 });
  await createPayment(api, student);

  const { steps } = await findInvoiceEstimate(student);

  expect(steps.map(({ refundKRW }) => refundKRW)).toEqual([280_000, 186_667, 140_000, 0]);
});

it("uses the invoice's teaching period", async () => {
  const student = await createEnrolledStudent();
  await editBillingSettings(api, student.owner, { periodKind: "paymentDay" });
  await runInvoiceJobOn(api, "2027-02-10");

  expect(await findInvoiceEstimate(student)).toMatchObject({
    startDate: "2027-02-05",
    endDate: "2027-03-04",
  });
});

it.each([
  { enrolledOn: "2026-01-01", paidKRW: 280_000 },
  { enrolledOn: "2026-01-01", paidKRW: 100_000 },
  { enrolledOn: "2027-01-06", paidKRW: 280_000 },
])(
  "equals the academy's settlement on each date for enrolledOn $enrolledOn and paidKRW $paidKRW",
  async ({ enrolledOn, paidKRW }) => {
    const student = await createEnrolledStudent({ amountKRW: 280_000, enrolledOn });
    await createPayment(api, student, { amountKRW: paidKRW });

    const { steps } = await findInvoiceEstimate(student);

    for (const date of listDates("2027-01-08", "2027-01-31")) {
      const withdrawal = buildWithdrawal(student, shiftDate(date, 1));
      const settlement = await previewSettlement(api, student.owner.accountId, withdrawal);
      const step = steps.find(({ lastDate }) => lastDate >= date);
      expect(step.refundKRW).toBe(settlement.refundKRW - settlement.owedKRW);
    }
  },
);

it("adds the second month of a transition period to each step", async () => {
  const student = await createEnrolledStudent({ amountKRW: 310_000, paymentDay: 25 });
  await runInvoiceJobOn(api, "2027-02-01");
  await editBillingSettings(api, student.owner, { periodKind: "paymentDay" });
  await runInvoiceJobOn(api, "2027-03-01");
  await createPayment(api, student, { month: "2027-03" });

  const estimate = await findInvoiceEstimate(student);

  expect(estimate).toMatchObject({ amountKRW: 310_000, laterKRW: 240_000, balanceKRW: 0 });
  expect(estimate.steps.at(-1).refundKRW).toBe(240_000);
});

it("returns no steps after the academy has settled a withdrawal", async () => {
  const student = await createEnrolledStudent();
  await changeRosterStatus(api, student.owner, buildWithdrawal(student, "2027-01-06"));

  expect((await findInvoiceEstimate(student)).steps).toEqual([]);
});

it("skips an invoice without an amount", async () => {
  const student = await createEnrolledStudent({ amountKRW: null });

  expect(await findInvoiceEstimate(student)).toBeUndefined();
});
