import { describe, expect, it } from "vitest";
import {
  buildFeeItem,
  buildOneTimeCost,
  createEnrollment,
} from "../../../../dev/factories/enrollments.ts";
import { createTwoGuardianFamily } from "../../../../dev/factories/families.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

const COST = buildOneTimeCost("2027-01", 20_000);
const CHANGE = { month: "2027-01", items: [buildFeeItem(300_000)] };

async function setUpEnrollment(overrides = {}) {
  const { parent, guardian, child } = await createTwoGuardianFamily(api);
  const { id } = await createEnrollment(api, child.id, overrides);
  const getEnrollment = async (user = parent) =>
    (await api.as(user).get("/me/household")).body.children[0].enrollments[0];
  const url = `/children/${child.id}/enrollments/${id}`;
  return { client: api.as(parent), parent, guardian, child, id, url, getEnrollment };
}

describe("saveFeeChange with expectedFeeKRW", () => {
  async function saveFee(expectedFeeKRW) {
    const { client, url } = await setUpEnrollment({ feeChanges: [CHANGE] });
    const items = [buildFeeItem(230_000)];
    return client.put(`${url}/fee-changes/${CHANGE.month}`).send({ items, expectedFeeKRW });
  }

  it("accepts the stored fee", async () => {
    expect((await saveFee(300_000)).status).toBe(204);
  });

  it("rejects a fee that another guardian has since changed", async () => {
    expect((await saveFee(250_000)).body.code).toBe("feeChangedMeanwhile");
  });
});

describe("saveOneTimeCost", () => {
  it("replaces the cost with the same id", async () => {
    const { client, url, getEnrollment } = await setUpEnrollment({ oneTimeCosts: [COST] });
    const movedCost = { ...COST, month: "2026-12" };

    await client.post(`${url}/one-time-costs`).send(movedCost);

    expect((await getEnrollment()).oneTimeCosts).toEqual([movedCost]);
  });

  it.each([
    [{ month: "2026-11" }, "monthOutsideEnrollment"],
    [{ isDiscount: true, amountKRW: 250_001 }, "discountExceedsFees"],
  ])("rejects %j and stores nothing", async (overrides, expectedCode) => {
    const { client, url, getEnrollment } = await setUpEnrollment();

    const response = await client.post(`${url}/one-time-costs`).send({ ...COST, ...overrides });

    expect(response.body.code).toBe(expectedCode);
    expect((await getEnrollment()).oneTimeCosts).toEqual([]);
  });
});

describe("deleteOneTimeCost", () => {
  it("deletes the cost", async () => {
    const { client, url, getEnrollment } = await setUpEnrollment({ oneTimeCosts: [COST] });

    await client.delete(`${url}/one-time-costs/${COST.id}`);

    expect((await getEnrollment()).oneTimeCosts).toEqual([]);
  });

  it("ignores another household's enrollmentId", async () => {
    const other = await setUpEnrollment({ oneTimeCosts: [COST] });
    const { client, child } = await setUpEnrollment();

    await client.delete(`/children/${child.id}/enrollments/${other.id}/one-time-costs/${COST.id}`);

    expect((await other.getEnrollment()).oneTimeCosts).toEqual([COST]);
  });
});

describe("fee changes", () => {
  it("moves the change of previousMonth", async () => {
    const { client, url, getEnrollment } = await setUpEnrollment({ feeChanges: [CHANGE] });

    await client
      .put(`${url}/fee-changes/2027-02`)
      .send({ items: CHANGE.items, previousMonth: "2027-01" });

    expect((await getEnrollment()).feeChanges).toEqual([{ ...CHANGE, month: "2027-02" }]);
  });

  it("keeps the month's one-time costs by default", async () => {
    const { client, url, getEnrollment } = await setUpEnrollment({ oneTimeCosts: [COST] });

    await client.put(`${url}/fee-changes/2027-01`).send({ items: CHANGE.items });

    expect((await getEnrollment()).oneTimeCosts).toEqual([COST]);
  });

  it("replaces the month's one-time costs with oneTimeCosts", async () => {
    const { client, url, getEnrollment } = await setUpEnrollment({ oneTimeCosts: [COST] });
    const oneTimeCosts = [buildOneTimeCost("2027-01", 30_000)];

    await client.put(`${url}/fee-changes/2027-01`).send({ items: CHANGE.items, oneTimeCosts });

    expect((await getEnrollment()).oneTimeCosts).toEqual(oneTimeCosts);
  });
});

it("moves earlier one-time costs into a later startMonth", async () => {
  const { client, url, getEnrollment } = await setUpEnrollment({ oneTimeCosts: [COST] });

  await client.patch(url).send({ startMonth: "2027-02" });

  expect((await getEnrollment()).oneTimeCosts).toEqual([{ ...COST, month: "2027-02" }]);
});

describe("paid months", () => {
  it("returns the payer's name to the other guardian", async () => {
    const { client, parent, guardian, url, getEnrollment } = await setUpEnrollment();

    await client.put(`${url}/paid-months/2027-01`).send({ paidOn: "2027-01-05" });

    expect((await getEnrollment(guardian)).paidMonths).toEqual([
      { month: "2027-01", paidOn: "2027-01-05", payerName: parent.displayName, oneTimeKRW: 0 },
    ]);
  });

  async function setUpCostAfterMark() {
    const setup = await setUpEnrollment({ oneTimeCosts: [COST] });
    const { client, url } = setup;
    await client.put(`${url}/paid-months/2027-01`).send({ paidOn: "2027-01-05" });
    await client.post(`${url}/one-time-costs`).send(buildOneTimeCost("2027-01", 5_000)).expect(204);
    return setup;
  }

  it("excludes a later one-time cost from oneTimeKRW", async () => {
    const { getEnrollment } = await setUpCostAfterMark();

    expect((await getEnrollment()).paidMonths).toMatchObject([{ oneTimeKRW: 20_000 }]);
  });

  it("covers a later one-time cost with a second mark", async () => {
    const { client, url, getEnrollment } = await setUpCostAfterMark();

    await client.put(`${url}/paid-months/2027-01`).send({ paidOn: "2027-01-09" });

    expect((await getEnrollment()).paidMonths).toMatchObject([
      { paidOn: "2027-01-09", oneTimeKRW: 25_000 },
    ]);
  });

  it("allows the other guardian to remove a mark", async () => {
    const { client, guardian, url, getEnrollment } = await setUpEnrollment();
    await client.put(`${url}/paid-months/2027-01`).send({ paidOn: "2027-01-05" });

    await api.as(guardian).delete(`${url}/paid-months/2027-01`);

    expect((await getEnrollment()).paidMonths).toEqual([]);
  });
});
