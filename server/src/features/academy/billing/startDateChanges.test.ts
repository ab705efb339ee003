import { expect, it } from "vitest";
import { getStudentInvoice } from "../../../../dev/factories/billing.ts";
import { createBilledStudent } from "../../../../test/billing.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { editRosterEntry } from "../roster/service.ts";
import { changeRosterStatus } from "../roster/statusService.ts";
import { prorateInvoice } from "./itemService.ts";

const api = setUpTestApi();

const changeStatus = ({ owner, rosterEntry }, status, fromDate) =>
  changeRosterStatus(api, owner, { rosterEntryId: rosterEntry.id, status, fromDate });

async function createProratedStudent() {
  const student = await createBilledStudent(api, { enrolledOn: "2027-01-19" });
  await prorateInvoice(api, student.owner, (await getStudentInvoice(api, student)).id, 175_000);
  return student;
}

it.each([
  ["2027-01-01", 300_000],
  ["2027-01-12", 200_000],
  ["2027-01-26", 50_000],
])("recalculates a proration for enrolledOn %s as %i", async (enrolledOn, amountKRW) => {
  const student = await createProratedStudent();

  await editRosterEntry(api, student.owner, { id: student.rosterEntry.id, enrolledOn });

  expect(await getStudentInvoice(api, student)).toMatchObject({ amountKRW });
});

it("keeps a proration when the student withdraws", async () => {
  const student = await createProratedStudent();

  await changeStatus(student, "withdrawn", "2027-01-22");

  expect(await getStudentInvoice(api, student)).toMatchObject({ amountKRW: 62_500 });
});

it("postpones a voided invoice's dueOn to the day of the return", async () => {
  const student = await createBilledStudent(api);
  await changeStatus(student, "paused", "2027-01-01");

  await changeStatus(student, "active", "2027-01-19");

  expect(await getStudentInvoice(api, student)).toMatchObject({
    status: "unpaid",
    dueOn: "2027-01-19",
  });
});
