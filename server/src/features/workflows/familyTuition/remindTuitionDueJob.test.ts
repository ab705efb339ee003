import { describe, expect, it } from "vitest";
import { closeAccount } from "../../../../dev/factories/academyOwners.ts";
import { createPayment } from "../../../../dev/factories/billing.ts";
import { createEnrollment } from "../../../../dev/factories/enrollments.ts";
import { createFamily, createTwoGuardianFamily } from "../../../../dev/factories/families.ts";
import { createRosterFamily } from "../../../../dev/factories/roster.ts";
import { createBilledStudent, runInvoiceJobOn } from "../../../../test/billing.ts";
import { listNotifiedUserIds } from "../../../../test/storedNotifications.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { editBillingSettings } from "../../academy/billing/settingsService.ts";
import { remindTuitionDueJob } from "./remindTuitionDueJob.ts";

const api = setUpTestApi();

async function runJob() {
  await remindTuitionDueJob.execute({}, api);
  return listNotifiedUserIds(api, "tuitionDue");
}

it("notifies every guardian, and no student, the day before paymentDay", async () => {
  const { parent, guardian, child } = await createTwoGuardianFamily(api);
  await createEnrollment(api, child.id, { paymentDay: 9 });

  expect(await runJob()).toEqual([parent.id, guardian.id].sort());
});

it("notifies once when it runs twice", async () => {
  await createEnrollment(api, (await createFamily(api)).child.id, { paymentDay: 9 });
  await runJob();

  expect(await runJob()).toHaveLength(1);
});

it("sums two subjects at one academy into one line", async () => {
  const { parent, child } = await createFamily(api);
  await createEnrollment(api, child.id, { paymentDay: 9, subject: "math" });
  await createEnrollment(api, child.id, { paymentDay: 9, subject: "science" });

  await runJob();

  const { body } = await api.as(parent).get("/me/notifications");
  expect(body.items).toMatchObject([{ body: "바른수학학원 500,000원" }]);
});

it("treats paymentDay 31 as the last day of February", async () => {
  await createEnrollment(api, (await createFamily(api)).child.id, { paymentDay: 31 });
  api.clock.setTime("2027-02-27T10:00:00+09:00");

  expect(await runJob()).toHaveLength(1);
});

it.each([
  { paymentDay: 10 },
  { paymentDay: 9, endMonth: "2026-12" },
  { paymentDay: 9, items: [] },
  { paymentDay: 9, isAutoPaid: true },
])("skips an enrollment with %j", async (overrides) => {
  await createEnrollment(api, (await createFamily(api)).child.id, overrides);

  expect(await runJob()).toEqual([]);
});

it("skips a month that is marked as paid", async () => {
  const { parent, child } = await createFamily(api);
  const { id } = await createEnrollment(api, child.id, { paymentDay: 9 });
  await api
    .as(parent)
    .put(`/children/${child.id}/enrollments/${id}/paid-months/2027-01`)
    .send({ paidOn: "2027-01-08" });

  expect(await runJob()).toEqual([]);
});

it("ignores the typed paymentDay of an academy that sends invoices", async () => {
  const { academy, child } = await createRosterFamily(api);
  await createEnrollment(api, child.id, { academyId: academy.id, paymentDay: 9 });

  expect(await runJob()).toEqual([]);
});

it("ignores the typed paymentDay in the month after a withdrawal", async () => {
  const { academy, child } = await createRosterFamily(api, {
    rosterEntry: { status: "withdrawn", statusFromDate: "2026-12-29" },
  });
  await createEnrollment(api, child.id, { academyId: academy.id, paymentDay: 9 });

  expect(await runJob()).toEqual([]);
});

it("uses the typed paymentDay in the month after the academy account closed", async () => {
  const family = await createRosterFamily(api);
  await createEnrollment(api, family.child.id, { academyId: family.academy.id, paymentDay: 1 });
  await createPayment(api, family);
  await closeAccount(api, family.owner);
  api.clock.setTime("2027-01-31T10:00:00+09:00");

  expect(await runJob()).toEqual([family.parent.id]);
});

describe("a linked academy's invoice", () => {
  const createDueStudent = (overrides = {}) =>
    createBilledStudent(api, { paymentDay: 9, ...overrides });

  it("notifies of the balance the day before dueOn", async () => {
    const student = await createDueStudent();
    await createPayment(api, student, { amountKRW: 120_000 });

    await runJob();

    const { body } = await api.as(student.parent).get("/me/notifications");
    expect(body.items).toMatchObject([
      { kind: "tuitionDue", body: expect.stringContaining("180,000") },
    ]);
  });

  it("notifies once when the job runs twice", async () => {
    await createDueStudent();
    await runJob();

    expect(await runJob()).toHaveLength(1);
  });

  it("notifies on dueOn when that is the day of issue", async () => {
    const { parent } = await createDueStudent({ paymentDay: 1 });
    await runInvoiceJobOn(api, "2027-02-01");

    expect(await runJob()).toEqual([parent.id]);
  });

  it("is skipped on dueOn when the academy sends an automatic reminder", async () => {
    const { owner } = await createDueStudent({ paymentDay: 1 });
    await editBillingSettings(api, owner, { isAutoReminderEnabled: true });
    await runInvoiceJobOn(api, "2027-02-01");

    expect(await runJob()).toEqual([]);
  });

  it("is skipped when a guardian marked the month as paid before its issue", async () => {
    const { parent, child, academy } = await createDueStudent({ paymentDay: 1 });
    const { id } = await createEnrollment(api, child.id, { academyId: academy.id });
    await api
      .as(parent)
      .put(`/children/${child.id}/enrollments/${id}/paid-months/2027-02`)
      .send({ paidOn: "2027-01-08" });
    await runInvoiceJobOn(api, "2027-02-01");

    expect(await runJob()).toEqual([]);
  });

  it("is skipped once paid", async () => {
    await createPayment(api, await createDueStudent());

    expect(await runJob()).toEqual([]);
  });

  it("is skipped for a withdrawn student", async () => {
    await createDueStudent({ status: "withdrawn", statusFromDate: "2027-01-06" });

    expect(await runJob()).toEqual([]);
  });

  it("is skipped for a closed account", async () => {
    await closeAccount(api, (await createDueStudent()).owner);

    expect(await runJob()).toEqual([]);
  });
});
