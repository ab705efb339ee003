import { expect, it } from "vitest";
import { createEnrollment } from "../../../../dev/factories/enrollments.ts";
import { createFamily } from "../../../../dev/factories/families.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { markAutomaticPaymentsJob } from "./markAutomaticPaymentsJob.ts";

const api = setUpTestApi();

async function runJobOnLastDayOfFebruary(overrides) {
  api.clock.setTime("2027-02-28T00:05:00+09:00");
  const { parent, child } = await createFamily(api);
  await createEnrollment(api, child.id, { isAutoPaid: true, paymentDay: 28, ...overrides });
  await markAutomaticPaymentsJob.execute({}, api);
  return (await api.as(parent).get("/me/household")).body.children[0].enrollments[0].paidMonths;
}

it.each([28, 31])("marks February as paid for paymentDay %i", async (paymentDay) => {
  expect(await runJobOnLastDayOfFebruary({ paymentDay })).toEqual([
    { month: "2027-02", paidOn: "2027-02-28", payerName: null, oneTimeKRW: 0 },
  ]);
});

it("dates the mark of an earlier paymentDay by that day", async () => {
  expect(await runJobOnLastDayOfFebruary({ paymentDay: 5 })).toMatchObject([
    { paidOn: "2027-02-05" },
  ]);
});

it.each([
  { isAutoPaid: false },
  { paymentDay: null },
  { startMonth: "2027-03" },
  { endMonth: "2027-01" },
])("skips an enrollment with %j", async (overrides) => {
  expect(await runJobOnLastDayOfFebruary(overrides)).toEqual([]);
});

it("does not restore a mark that a guardian removed", async () => {
  api.clock.setTime("2027-02-27T00:05:00+09:00");
  const { parent, child } = await createFamily(api);
  const { id } = await createEnrollment(api, child.id, { isAutoPaid: true, paymentDay: 27 });
  await markAutomaticPaymentsJob.execute({}, api);
  const path = `/children/${child.id}/enrollments/${id}/paid-months/2027-02`;
  await api.as(parent).delete(path).expect(204);
  api.clock.setTime("2027-02-28T00:05:00+09:00");

  await markAutomaticPaymentsJob.execute({}, api);

  const { body } = await api.as(parent).get("/me/household");
  expect(body.children[0].enrollments[0].paidMonths).toEqual([]);
});
