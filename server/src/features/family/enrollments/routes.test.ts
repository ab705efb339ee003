import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  buildEnrollment,
  buildFeeItem,
  buildOneTimeCost,
  buildSchedule,
  createEnrollment,
} from "../../../../dev/factories/enrollments.ts";
import { createFamily } from "../../../../dev/factories/families.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { MAX_ENROLLMENT_COUNT } from "./service.ts";

const api = setUpTestApi();

async function setUpFamily() {
  const { parent, child } = await createFamily(api);
  const client = api.as(parent);
  const getEnrollments = async () =>
    (await client.get("/me/household")).body.children[0].enrollments;
  return { client, child, getEnrollments, url: `/children/${child.id}/enrollments` };
}

async function setUpEnrollment(overrides = {}) {
  const family = await setUpFamily();
  const enrollment = await createEnrollment(api, family.child.id, overrides);
  return { ...family, enrollment, url: `${family.url}/${enrollment.id}` };
}

const buildFeeChange = (month, amountKRW) => ({ month, items: [buildFeeItem(amountKRW)] });

describe("createEnrollment", () => {
  it.each([
    [5, [{ month: "2027-01", paidOn: "2027-01-05" }]],
    [12, []],
  ])(
    "on the 11th, sets paidMonths for an autopay paymentDay of %i",
    async (paymentDay, expected) => {
      api.clock.setTime("2027-01-11T10:00:00+09:00");
      const { client, url, getEnrollments } = await setUpFamily();

      await client.post(url).send(buildEnrollment({ isAutoPaid: true, paymentDay }));

      expect(await getEnrollments()).toMatchObject([{ paidMonths: expected }]);
    },
  );

  it("stores a free-text enrollment with its items", async () => {
    const { client, url, getEnrollments } = await setUpFamily();
    const enrollment = buildEnrollment();

    await client.post(url).send(enrollment);

    expect(await getEnrollments()).toMatchObject([
      { ...enrollment, feeChanges: [], average: null },
    ]);
  });

  it.each([
    [0, 204],
    [30, 422],
    [999, 422],
    [1000, 204],
  ])("for a monthly fee of %i, returns %i", async (amountKRW, expectedStatus) => {
    const { client, url } = await setUpFamily();

    const response = await client
      .post(url)
      .send(buildEnrollment({ items: [buildFeeItem(amountKRW)] }));

    expect(response.status).toBe(expectedStatus);
  });

  const discount = buildFeeItem(200_000, { isDiscount: true });
  it.each([
    ["an endMonth before startMonth", { endMonth: "2026-11" }, "endMonthBeforeStart"],
    ["an unknown academyId", { academyId: randomUUID() }, "notFound"],
    [
      "a slot that ends before it starts",
      { schedule: buildSchedule([1], "17:00", "16:00") },
      "invalidInput",
    ],
    [
      "a discount above the fees",
      { items: [buildFeeItem(100_000), discount] },
      "discountExceedsFees",
    ],
    [
      "a monthly discount on a one-time fee",
      { items: [discount], oneTimeCosts: [buildOneTimeCost("2026-12", 500_000)] },
      "discountExceedsFees",
    ],
  ])("rejects %s", async (_description, overrides, expectedCode) => {
    const { client, url } = await setUpFamily();

    const response = await client.post(url).send(buildEnrollment(overrides));

    expect(response.body.code).toBe(expectedCode);
  });

  it("rejects the id of another household's enrollment", async () => {
    const { enrollment } = await setUpEnrollment();
    const { client, url } = await setUpFamily();

    const response = await client.post(url).send(buildEnrollment({ id: enrollment.id }));

    expect(response.status).toBe(409);
  });

  it("rejects an enrollment past MAX_ENROLLMENT_COUNT", async () => {
    const { client, child, url } = await setUpFamily();
    await Promise.all(
      Array.from({ length: MAX_ENROLLMENT_COUNT }, () => createEnrollment(api, child.id)),
    );

    const response = await client.post(url).send(buildEnrollment());

    expect(response.body.code).toBe("tooManyEnrollments");
  });
});

describe("updateEnrollment", () => {
  it("stores isAutoPaid", async () => {
    const { client, url, getEnrollments } = await setUpEnrollment({ paymentDay: 25 });

    await client.patch(url).send({ isAutoPaid: true });

    expect(await getEnrollments()).toMatchObject([{ isAutoPaid: true }]);
  });

  it("marks the month as paid when an autopay paymentDay moves before today", async () => {
    api.clock.setTime("2027-01-11T10:00:00+09:00");
    const { client, url, getEnrollments } = await setUpEnrollment({
      isAutoPaid: true,
      paymentDay: 25,
    });

    await client.patch(url).send({ paymentDay: 5 });

    expect(await getEnrollments()).toMatchObject([{ paidMonths: [{ paidOn: "2027-01-05" }] }]);
  });

  it("keeps the fields of an earlier edit that the body omits", async () => {
    const { client, url, getEnrollments } = await setUpEnrollment();
    const earlierChanges = { label: "푸른숲영어학원", startMonth: "2026-03" };
    await client.patch(url).send(earlierChanges);

    await client.patch(url).send({ endMonth: "2027-02" });

    expect(await getEnrollments()).toMatchObject([{ ...earlierChanges, endMonth: "2027-02" }]);
  });

  it("rejects an endMonth before the stored startMonth", async () => {
    const { client, url } = await setUpEnrollment({ startMonth: "2026-09" });

    const response = await client.patch(url).send({ endMonth: "2026-08" });

    expect(response.body.code).toBe("endMonthBeforeStart");
  });

  it("ends an enrollment in its first month", async () => {
    const { client, url, enrollment, getEnrollments } = await setUpEnrollment();

    await client.patch(url).send({ ...enrollment, endMonth: enrollment.startMonth });

    expect(await getEnrollments()).toMatchObject([{ endMonth: enrollment.startMonth }]);
  });

  it("rejects a startMonth that reaches a fee change", async () => {
    const feeChanges = [buildFeeChange("2027-01", 300_000)];
    const { client, url, enrollment } = await setUpEnrollment({ feeChanges });

    const response = await client.patch(url).send({ ...enrollment, startMonth: "2027-01" });

    expect(response.body.code).toBe("startMonthAfterFeeChange");
  });

  it("does not change the fee items", async () => {
    const { client, url, enrollment, getEnrollments } = await setUpEnrollment();

    await client
      .patch(url)
      .send({ ...enrollment, items: [buildFeeItem(1)] })
      .expect(204);

    expect(await getEnrollments()).toMatchObject([{ items: enrollment.items }]);
  });
});

describe("deleteEnrollment", () => {
  it("removes the enrollment", async () => {
    const { client, url, getEnrollments } = await setUpEnrollment();

    await client.delete(url);

    expect(await getEnrollments()).toEqual([]);
  });
});

describe("saveFeeChange", () => {
  it("keeps the earlier fees and the later changes", async () => {
    const laterChange = buildFeeChange("2027-03", 320_000);
    const { client, url, enrollment, getEnrollments } = await setUpEnrollment({
      feeChanges: [laterChange],
    });
    const change = buildFeeChange("2027-01", 300_000);

    await client.put(`${url}/fee-changes/2027-01`).send(change);

    expect(await getEnrollments()).toMatchObject([
      { items: enrollment.items, feeChanges: [change, laterChange] },
    ]);
  });

  it("corrects the initial items when month is startMonth", async () => {
    const { client, url, getEnrollments } = await setUpEnrollment({ startMonth: "2026-12" });
    const items = [buildFeeItem(300_000)];

    await client.put(`${url}/fee-changes/2026-12`).send({ items });

    expect(await getEnrollments()).toMatchObject([{ items, feeChanges: [] }]);
  });

  it("replaces a change of the same month", async () => {
    const feeChanges = [buildFeeChange("2027-01", 30_000)];
    const { client, url, getEnrollments } = await setUpEnrollment({ feeChanges });
    const correction = buildFeeChange("2027-01", 300_000);

    await client.put(`${url}/fee-changes/2027-01`).send(correction);

    expect(await getEnrollments()).toMatchObject([{ feeChanges: [correction] }]);
  });

  it.each(["2026-11", "2027-03"])(
    "rejects %s for an enrollment from 2026-12 to 2027-02",
    async (month) => {
      const { client, url } = await setUpEnrollment({ startMonth: "2026-12", endMonth: "2027-02" });

      const response = await client
        .put(`${url}/fee-changes/${month}`)
        .send(buildFeeChange(month, 1000));

      expect(response.body.code).toBe("monthOutsideEnrollment");
    },
  );
});

describe("deleteFeeChange", () => {
  it("removes only the change of the given month", async () => {
    const feeChanges = [buildFeeChange("2027-01", 300_000), buildFeeChange("2027-02", 320_000)];
    const { client, url, getEnrollments } = await setUpEnrollment({ feeChanges });

    await client.delete(`${url}/fee-changes/2027-01`);

    expect(await getEnrollments()).toMatchObject([{ feeChanges: [feeChanges[1]] }]);
  });
});
