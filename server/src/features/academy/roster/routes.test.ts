import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { insertRow } from "../../../../dev/factories/insertRow.ts";
import { createRosterEntry, createRosterFamily } from "../../../../dev/factories/roster.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { MAX_ROSTER_SIZE } from "../rosterEntries/limits.ts";
import { insertRosterEntries } from "./queries.ts";

const api = setUpTestApi();

const buildEntry = (overrides = {}) => ({
  id: randomUUID(),
  name: "이서연",
  grade: "middle2",
  status: "active",
  enrolledOn: "2027-01-04",
  paymentDay: 10,
  amountKRW: 280_000,
  classIds: [],
  ...overrides,
});
const addEntries = ({ director, academy }, entries) =>
  api.as(director).post(`/academies/${academy.id}/roster`).send({ entries });
const listEntries = async ({ director, academy }) =>
  (await api.as(director).get(`/academies/${academy.id}/roster`).expect(200)).body.entries;

async function createClass({ owner }, name) {
  const id = randomUUID();
  await insertRow(api.db, "classes", { id, accountId: owner.accountId, name });
  return id;
}

describe("adding students", () => {
  it("stores each field", async () => {
    const owner = await createAcademyOwner(api);
    const entry = buildEntry({ classIds: [await createClass(owner, "A반")] });

    await addEntries(owner, [entry]).expect(204);

    expect(await listEntries(owner)).toMatchObject([{ ...entry, isLinked: false }]);
  });

  it("marks only the invoice of a student with a paidMonth as paid", async () => {
    const owner = await createAcademyOwner(api);

    await addEntries(owner, [
      buildEntry({ name: "강하린", paidMonth: "2027-01" }),
      buildEntry({ name: "박도윤" }),
    ]).expect(204);

    expect(await listEntries(owner)).toMatchObject([
      { invoices: [{ month: "2027-01", status: "paid" }] },
      { invoices: [{ month: "2027-01", status: "unpaid" }] },
    ]);
  });

  it("leaves this month unpaid when a queued paidMonth arrives a month late", async () => {
    const owner = await createAcademyOwner(api);

    await addEntries(owner, [buildEntry({ paidMonth: "2026-12" })]).expect(204);

    expect(await listEntries(owner)).toMatchObject([
      { invoices: [{ month: "2027-01", status: "unpaid" }] },
    ]);
  });

  it("lists them in name order", async () => {
    const owner = await createAcademyOwner(api);

    await addEntries(
      owner,
      ["한지호", "강하린", "박도윤"].map((name) => buildEntry({ name })),
    );

    expect((await listEntries(owner)).map(({ name }) => name)).toEqual([
      "강하린",
      "박도윤",
      "한지호",
    ]);
  });

  it("ignores a class of another academy", async () => {
    const owner = await createAcademyOwner(api);
    const foreignClassId = await createClass(await createAcademyOwner(api), "A반");

    await addEntries(owner, [buildEntry({ classIds: [foreignClassId] })]);

    expect(await listEntries(owner)).toMatchObject([{ classIds: [] }]);
  });

  it("stores none of a batch that reuses another academy's id", async () => {
    const owner = await createAcademyOwner(api);
    const { rosterEntry } = await createRosterFamily(api);

    await addEntries(owner, [buildEntry(), buildEntry({ id: rosterEntry.id })]).expect(409);

    expect(await listEntries(owner)).toEqual([]);
  });

  it.each([0, 32])("rejects paymentDay %i", async (paymentDay) => {
    const response = await addEntries(await createAcademyOwner(api), [buildEntry({ paymentDay })]);

    expect(response.status).toBe(422);
  });

  it("rejects an entry beyond MAX_ROSTER_SIZE", async () => {
    const { owner, academy, director } = await createAcademyOwner(api);
    const entries = Array.from({ length: MAX_ROSTER_SIZE }, () => buildEntry());
    await insertRosterEntries(api.db, owner.accountId, entries, api.clock.now());

    const response = await addEntries({ academy, director }, [buildEntry()]);

    expect(response.body.code).toBe("rosterFull");
  });
});

it("replaces a student's classes on an edit", async () => {
  const owner = await createAcademyOwner(api);
  const { id } = await createRosterEntry(api, owner.academy.id, {
    classIds: [await createClass(owner, "A반")],
  });
  const classIds = [await createClass(owner, "B반")];

  await api
    .as(owner.director)
    .patch(`/academies/${owner.academy.id}/roster/${id}`)
    .send(buildEntry({ classIds }));

  expect(await listEntries(owner)).toMatchObject([{ id, classIds }]);
});

it("deletes a linked student", async () => {
  const family = await createRosterFamily(api);

  await api
    .as(family.director)
    .delete(`/academies/${family.academy.id}/roster/${family.rosterEntry.id}`);

  expect(await listEntries(family)).toEqual([]);
});

it("keeps an unlinked entry when the parent deletes their account", async () => {
  const family = await createRosterFamily(api);

  await api.as(family.parent).delete("/me").expect(204);

  expect(await listEntries(family)).toMatchObject([{ name: "김민준", isLinked: false }]);
});
