import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { createApplicant, STUDY_ROOM } from "../../../../test/verifications.ts";
import { approveVerification, declineVerification } from "./operatorService.ts";
import { listVerifications } from "./queries.ts";

const api = setUpTestApi();

async function createPendingVerification(target) {
  // A neighborhood is selectable only when it has a listing.
  if (target.studyRoom) await createAcademy(api, { dong: target.studyRoom.dong });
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

describe("approveVerification", () => {
  it("makes the applicant the owner", async () => {
    const academy = await createAcademy(api);

    const { academyId } = await createApprovedVerification({ academyId: academy.id });

    expect(academyId).toBe(academy.id);
  });

  it("publishes a study room in search", async () => {
    await createApprovedVerification({ studyRoom: STUDY_ROOM });

    const { body } = await api.guest.get("/academies").query({ searchText: "햇살" });
    expect(body.items).toMatchObject([{ name: "햇살공부방", type: "studyRoom", isVerified: true }]);
  });

  it("refuses an academy that has an owner", async () => {
    const { academy } = await createAcademyOwner(api);
    const { verificationId } = await createPendingVerification({ academyId: academy.id });

    await expect(approveVerification(api, verificationId)).rejects.toThrow("has an owner");
  });

  it("does not apply to a verification that replaced the reviewed one", async () => {
    const { director, verificationId } = await createPendingVerification({ studyRoom: STUDY_ROOM });
    await director.submitVerification({ academyId: (await createAcademy(api)).id });

    await expect(approveVerification(api, verificationId)).rejects.toThrow(
      "No pending verification",
    );
  });
});

it("shows the director the operator's reason for a rejection", async () => {
  const { director, verificationId } = await createPendingVerification({ studyRoom: STUDY_ROOM });

  await declineVerification(api, verificationId, "신고번호를 찾을 수 없어요.");

  expect((await director.listMemberships()).verification).toMatchObject({
    status: "rejected",
    reason: "declined",
    operatorNote: "신고번호를 찾을 수 없어요.",
  });
});
