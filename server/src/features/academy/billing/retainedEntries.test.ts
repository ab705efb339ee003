import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { createPayment } from "../../../../dev/factories/billing.ts";
import { createBilledStudent } from "../../../../test/billing.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { insertRosterEntries } from "../roster/queries.ts";
import { changeRosterStatus } from "../roster/statusService.ts";
import { MAX_ROSTER_SIZE } from "../rosterEntries/limits.ts";

const api = setUpTestApi();

const buildEntry = () => ({
  id: randomUUID(),
  name: "이서연",
  grade: "middle2",
  status: "active",
  enrolledOn: "2027-01-04",
  paymentDay: 10,
  amountKRW: 280_000,
  classIds: [],
});

it("excludes a withdrawn entry with payments from MAX_ROSTER_SIZE", async () => {
  const student = await createBilledStudent(api);
  const { owner, director, academy, rosterEntry } = student;
  await createPayment(api, student);
  const withdrawal = { rosterEntryId: rosterEntry.id, status: "withdrawn", fromDate: "2027-01-08" };
  await changeRosterStatus(api, owner, withdrawal);
  const entries = Array.from({ length: MAX_ROSTER_SIZE - 1 }, buildEntry);
  await insertRosterEntries(api.db, owner.accountId, entries, api.clock.now());

  const response = await api
    .as(director)
    .post(`/academies/${academy.id}/roster`)
    .send({ entries: [buildEntry()] });

  expect(response.ok).toBe(true);
});
