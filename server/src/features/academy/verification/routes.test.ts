import { describe, expect, it, vi } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import {
  TEST_BUSINESS_NUMBERS,
  TEST_TRADE_NAME,
} from "../../../../dev/standIns/FixedBusinessRegistry.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { createApplicant, STUDY_ROOM } from "../../../../test/verifications.ts";
import { retryRegistryChecksJob } from "./retryRegistryChecksJob.ts";

const api = setUpTestApi();

async function createVerificationScenario(academyOverrides = {}) {
  const academy = await createAcademy(api, { name: TEST_TRADE_NAME, ...academyOverrides });
  return { academyId: academy.id, director: await createApplicant(api) };
}

function createUnverifiedState(status, reason) {
  return { memberships: [], verification: { status, reason } };
}

const IN_OPERATOR_REVIEW = createUnverifiedState("pending", "operatorReview");

describe("submitVerification", () => {
  it("verifies a business whose name and district identify the listing", async () => {
    const { academyId, director } = await createVerificationScenario();

    await director.submitVerification({ academyId }).expect(204);

    const { body } = await api.guest.get(`/academies/${academyId}`);
    expect(body).toMatchObject({ isVerified: true, verifiedOwnerId: director.id });
  });

  it("rejects a bad checksum before any registry call", async () => {
    const { academyId, director } = await createVerificationScenario();

    const response = await director.submitVerification({ academyId, businessNo: "9999100015" });

    expect([response.status, response.body.code]).toEqual([422, "invalidBusinessNumber"]);
    expect(api.businessRegistry.requestedNumbers).toEqual([]);
  });

  it.each([
    ["closed", { businessNo: TEST_BUSINESS_NUMBERS.closed }],
    ["suspended", { businessNo: TEST_BUSINESS_NUMBERS.suspended }],
    ["unregistered", { businessNo: "9999100009" }],
    ["mismatch", { representativeName: "박다름" }],
    ["mismatch", { openingDate: "2019-03-05" }],
  ])("rejects as %s for %j", async (reason, fields) => {
    const { academyId, director } = await createVerificationScenario();

    await director.submitVerification({ academyId, ...fields }).expect(204);

    expect(await director.listMemberships()).toMatchObject(
      createUnverifiedState("rejected", reason),
    );
  });

  it("assigns no listing to the valid number of an unrelated business", async () => {
    const { academyId, director } = await createVerificationScenario();

    await director.submitVerification({ academyId, businessNo: TEST_BUSINESS_NUMBERS.unrelated });

    expect(await director.listMemberships()).toMatchObject(IN_OPERATOR_REVIEW);
  });

  it("assigns no listing of the same name in another district", async () => {
    const { academyId, director } = await createVerificationScenario({ sigungu: "서초구" });

    await director.submitVerification({ academyId });

    expect(await director.listMemberships()).toMatchObject(IN_OPERATOR_REVIEW);
  });

  it("assigns no listing whose name another listing of the district shares", async () => {
    const { academyId, director } = await createVerificationScenario();
    await createAcademy(api, { name: "새봄 수학과학 학원" });

    await director.submitVerification({ academyId });

    expect(await director.listMemberships()).toMatchObject(IN_OPERATOR_REVIEW);
  });

  it("makes exactly one of two concurrent applicants the owner", async () => {
    const { academyId, director } = await createVerificationScenario();
    const directors = [director, await createApplicant(api)];

    await Promise.all(
      directors.map(({ submitVerification }) => submitVerification({ academyId }).expect(204)),
    );

    const states = await Promise.all(directors.map(({ listMemberships }) => listMemberships()));
    const outcomes = states.map(
      ({ memberships, verification }) => memberships[0]?.academy.id ?? verification.reason,
    );
    expect(new Set(outcomes)).toEqual(new Set([academyId, "operatorReview"]));
  });

  it("rejects an owner's second verification of their academy", async () => {
    const { academyId, director } = await createVerificationScenario();
    await director.submitVerification({ academyId });

    const response = await director.submitVerification({ academyId });

    expect(response.body.code).toBe("alreadyVerified");
  });

  it("rejects a closed listing", async () => {
    const { academyId, director } = await createVerificationScenario({ status: "closed" });

    const response = await director.submitVerification({ academyId });

    expect(response.body.code).toBe("listingNotVerifiable");
  });

  it("verifies a corrected verification after a rejection", async () => {
    const { academyId, director } = await createVerificationScenario();
    await director.submitVerification({ academyId, representativeName: "김오타" });

    await director.submitVerification({ academyId });

    expect(await director.listMemberships()).toMatchObject({
      memberships: [{ academy: { id: academyId } }],
    });
  });

  it("throttles the eleventh verification of a day", async () => {
    const { academyId, director } = await createVerificationScenario();
    for (let day = 10; day < 20; day += 1) {
      await director.submitVerification({ academyId, openingDate: `2019-03-${day}` }).expect(204);
    }

    const response = await director.submitVerification({ academyId });

    expect(response.body.code).toBe("rateLimited");
  });

  it.each([
    [TEST_BUSINESS_NUMBERS.matching, "학원 인증이 끝났어요"],
    [TEST_BUSINESS_NUMBERS.closed, "학원을 인증하지 못했어요"],
  ])("notifies the director of the result for %s", async (businessNo, title) => {
    const { academyId, director } = await createVerificationScenario();

    await director.submitVerification({ academyId, businessNo });
    await api.runJobs();

    expect(api.pushSender.listPushes(director.id)).toMatchObject([{ title }]);
  });
});

describe("a registry outage", () => {
  async function submitDuringOutage() {
    const { academyId, director } = await createVerificationScenario();
    api.businessRegistry.isAvailable = false;
    await director.submitVerification({ academyId }).expect(204);
    api.businessRegistry.isAvailable = true;
    return { academyId, director };
  }

  it("leaves the verification pending", async () => {
    const { director } = await submitDuringOutage();

    expect(await director.listMemberships()).toMatchObject(
      createUnverifiedState("pending", "registryCheck"),
    );
  });

  it("is followed by a retry that decides the verification", async () => {
    const { academyId, director } = await submitDuringOutage();

    await retryRegistryChecksJob.execute({}, api);

    expect(await director.listMemberships()).toMatchObject({
      memberships: [{ academy: { id: academyId } }],
    });
  });

  it("does not verify a verification that is withdrawn during the retry", async () => {
    const { director } = await submitDuringOutage();
    vi.spyOn(api.businessRegistry, "getStatus").mockImplementation(async () => {
      await api.as(director).delete("/me/verification").expect(204);
      return "active";
    });

    await retryRegistryChecksJob.execute({}, api);

    expect(await director.listMemberships()).toEqual({ memberships: [], verification: null });
  });

  it("does not verify a user who became a student", async () => {
    const { academyId, director } = await submitDuringOutage();
    await api.as(director).patch("/me").send({ role: "student" }).expect(204);

    await retryRegistryChecksJob.execute({}, api);

    const { body } = await api.guest.get(`/academies/${academyId}`);
    expect(body.isVerified).toBe(false);
  });
});

describe("an unlisted study room", () => {
  async function submitStudyRoom(overrides = {}) {
    await createAcademy(api, { dong: STUDY_ROOM.dong });
    const director = await createApplicant(api);
    const response = await director.submitVerification({
      newListing: { ...STUDY_ROOM, ...overrides },
    });
    return { director, response };
  }

  it("has no listing before approval, even when the business has its name", async () => {
    const { director } = await submitStudyRoom({ name: TEST_TRADE_NAME });

    expect(await director.listMemberships()).toMatchObject(IN_OPERATOR_REVIEW);
    expect((await api.db.query("SELECT FROM academies WHERE type = 'studyRoom'")).rowCount).toBe(0);
  });

  it.each([
    ["배움로 12, 101동 1203호", "배움로 12"],
    ["배움로12 1203호", "배움로 12"],
    ["서울 강남구 배움로 85길 7-3 (햇살아파트) 302호", "배움로85길 7-3"],
  ])("stores %s without the unit number", async (roadAddress, expectedAddress) => {
    const { director } = await submitStudyRoom({ roadAddress });

    const { verification } = await director.listMemberships();
    expect(verification.newListing.roadAddress).toBe(expectedAddress);
  });

  it.each([
    ["invalidRoadAddress", { roadAddress: "햇살아파트 101동 1203호" }],
    ["unknownNeighborhood", { dong: "없는동" }],
  ])("is rejected with %s", async (expectedCode, overrides) => {
    const { response } = await submitStudyRoom(overrides);

    expect(response.body.code).toBe(expectedCode);
  });
});

it("returns the academy to unverified when its owner deletes their account", async () => {
  const { academyId, director } = await createVerificationScenario();
  await director.submitVerification({ academyId });
  await api.as(director).get(`/academies/${academyId}/listing`).expect(200);

  await api.as(director).delete("/me").expect(204);

  const { body } = await api.guest.get(`/academies/${academyId}`).expect(200);
  expect(body.isVerified).toBe(false);
});
