import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createAcademyMember } from "../../../../dev/factories/academyMembers.ts";
import { closeAccount, createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createVerification } from "../../../../dev/factories/verifications.ts";
import { TEST_BUSINESS_NUMBERS } from "../../../../dev/standIns/FixedBusinessRegistry.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { createApplicant, STUDY_ROOM } from "../../../../test/verifications.ts";
import { getOwner } from "../accounts/queries.ts";
import { nameSuccessor } from "../ownership/service.ts";
import { approveVerification, declineVerification } from "./operatorService.ts";
import { listVerifications } from "./queries.ts";

const api = setUpTestApi();

async function createPendingVerification(target) {
  // A neighborhood is selectable only when it has a listing.
  if (target.newListing) await createAcademy(api, { dong: target.newListing.dong });
  const director = await createApplicant(api);
  await director.submitVerification(target).expect(204);
  const [{ id }] = await listVerifications(api.db, "pending");
  return { director, verificationId: id };
}

async function createApprovedVerification(target) {
  const { director, verificationId } = await createPendingVerification(target);
  await approveVerification(api, verificationId);
  const { memberships } = await director.listMemberships();
  return { director, academyId: memberships[0].academy.id };
}

it("lists a disputed verification with its applicant and the current owner", async () => {
  const owner = await createAcademyOwner(api);
  const { director } = await createPendingVerification({ academyId: owner.academy.id });

  expect(await listVerifications(api.db, "pending")).toMatchObject([
    { email: director.email, ownerEmail: owner.director.email, address: owner.academy.address },
  ]);
});

it("lists a verification with the listing's phone number", async () => {
  const academy = await createAcademy(api, { phone: "0315550101" });
  await createPendingVerification({ academyId: academy.id });

  expect(await listVerifications(api.db, "pending")).toMatchObject([
    { listingPhone: "0315550101" },
  ]);
});

describe("approveVerification", () => {
  it("makes the applicant the owner", async () => {
    const academy = await createAcademy(api);

    const { academyId } = await createApprovedVerification({ academyId: academy.id });

    expect(academyId).toBe(academy.id);
  });

  it("publishes a study room in search", async () => {
    await createApprovedVerification({ newListing: STUDY_ROOM });

    const { body } = await api.guest.get("/academies").query({ searchText: "햇살" });
    expect(body.items).toMatchObject([{ name: "햇살공부방", type: "studyRoom", isVerified: true }]);
  });

  it("publishes a new academy with its floor", async () => {
    const newListing = { ...STUDY_ROOM, type: "academy", roadAddress: "배움로 12, 3층" };

    const { academyId } = await createApprovedVerification({ newListing });

    const { body } = await api.guest.get(`/academies/${academyId}`);
    expect(body).toMatchObject({ type: "academy", address: "서울특별시 강남구 배움로 12, 3층" });
  });

  it("transfers the account to the member whom its owner named", async () => {
    const { academy, owner } = await createAcademyOwner(api);
    const successor = await createAcademyMember(api, academy.id, { role: "manager" });
    await nameSuccessor(api, owner, successor.memberId);
    const { id } = await createVerification(api, {
      userId: successor.id,
      academyId: academy.id,
      status: "pending",
      reason: "operatorReview",
    });

    await approveVerification(api, id);

    expect((await getOwner(api.db, owner.accountId)).userId).toBe(successor.id);
  });

  it("requires confirmation for a business that was never checked", async () => {
    const { verificationId } = await createPendingVerification({
      newListing: STUDY_ROOM,
      businessNo: TEST_BUSINESS_NUMBERS.outage,
    });

    await expect(approveVerification(api, verificationId)).rejects.toThrow("never checked");
  });

  it("requires confirmation for a duplicate study room", async () => {
    await createApprovedVerification({ newListing: STUDY_ROOM });
    const { verificationId } = await createPendingVerification({ newListing: STUDY_ROOM });

    await expect(approveVerification(api, verificationId)).rejects.toThrow("may duplicate");
  });

  it("requires confirmation while a closed account can be reopened", async () => {
    const { academy, owner } = await createAcademyOwner(api);
    await closeAccount(api, owner);
    const { verificationId } = await createPendingVerification({ academyId: academy.id });

    await expect(approveVerification(api, verificationId)).rejects.toThrow("reopens");
  });

  it("approves a doubtful verification once it is confirmed", async () => {
    const { director, verificationId } = await createPendingVerification({
      newListing: STUDY_ROOM,
      businessNo: TEST_BUSINESS_NUMBERS.outage,
    });

    await approveVerification(api, verificationId, { isConfirmed: true });

    expect((await director.listMemberships()).memberships).toHaveLength(1);
  });

  it("rejects an academy that has an owner", async () => {
    const { academy } = await createAcademyOwner(api);
    const { verificationId } = await createPendingVerification({ academyId: academy.id });

    await expect(approveVerification(api, verificationId)).rejects.toThrow("has an owner");
  });

  it("does not apply to a verification that replaced the reviewed one", async () => {
    const { director, verificationId } = await createPendingVerification({
      newListing: STUDY_ROOM,
    });
    await director.submitVerification({ academyId: (await createAcademy(api)).id });

    await expect(approveVerification(api, verificationId)).rejects.toThrow(
      "No pending verification",
    );
  });
});

it("shows the director the operator's reason for a rejection", async () => {
  const { director, verificationId } = await createPendingVerification({ newListing: STUDY_ROOM });

  await declineVerification(api, verificationId, "신고번호를 찾을 수 없어요.");

  expect((await director.listMemberships()).verification).toMatchObject({
    status: "rejected",
    reason: "declined",
    operatorNote: "신고번호를 찾을 수 없어요.",
  });
});
