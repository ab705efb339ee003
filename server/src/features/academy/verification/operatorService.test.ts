import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createApplicant, STUDY_ROOM } from "../../../../test/verifications.ts";
import { createCourseEdit } from "../../../../test/courseEdits.ts";
import { createDirectoryRow, setUpImporter } from "../../../../test/importer/fixtures.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import {
  approveVerification,
  describeRevocation,
  declineVerification,
  revokeOwnership,
} from "./operatorService.ts";
import { listVerifications } from "./queries.ts";

const api = setUpTestApi();
const importer = setUpImporter(api);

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
  const { academy } = await director.getOwnership();
  return { director, academyId: academy.id };
}

async function createImportedOwner() {
  await importer.importDirectory([createDirectoryRow()]);
  const [academy] = await importer.listAcademies();
  return createApprovedVerification({ academyId: academy.id });
}

function revokeOwner(academyId) {
  return revokeOwnership(api, academyId, "명의 도용");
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

  expect((await director.getOwnership()).verification).toMatchObject({
    status: "rejected",
    reason: "declined",
    operatorNote: "신고번호를 찾을 수 없어요.",
  });
});

describe("revokeOwnership", () => {
  it("is described with the number of private rows that it deletes", async () => {
    const { academyId } = await createImportedOwner();

    expect(await describeRevocation(api.db, academyId)).toContain("notifications: 1");
  });

  it("ends the owner's access", async () => {
    const { director, academyId } = await createImportedOwner();

    await revokeOwner(academyId);

    const response = await api.as(director).get(`/academies/${academyId}/listing`);

    expect(response.body.code).toBe("forbidden");
  });

  it("shows the director the reason", async () => {
    const { director, academyId } = await createImportedOwner();

    await revokeOwner(academyId);

    const { verification } = await director.getOwnership();
    expect(verification).toMatchObject({ reason: "revoked", operatorNote: "명의 도용" });
  });

  it("replaces everything that the owner wrote with the public data", async () => {
    const { director, academyId } = await createImportedOwner();
    const path = `/academies/${academyId}`;
    const client = api.as(director);
    const name = "허위 내용";
    const slots = [{ weekday: 1, start: "16:00", end: "18:00" }];
    const courseChanges = { courses: [createCourseEdit({ name })], deletedCourseIds: [] };
    await client.patch(path).send({ name, introduction: name, phone: "01000000000" }).expect(204);
    await client.patch(`${path}/courses`).send(courseChanges).expect(204);
    await client
      .put(`${path}/instructors/${randomUUID()}`)
      .send({ name, subject: name })
      .expect(204);
    await client.put(`${path}/classes/${randomUUID()}`).send({ name, slots }).expect(204);

    await revokeOwner(academyId);
    await api.runJobs();

    const { body } = await api.guest.get(path).expect(200);
    expect(body).toMatchObject({
      name: "바른수학학원",
      introduction: null,
      phone: "025550101",
      courseSource: "neis",
      courses: [{ name: "초등수학" }, { name: "중등수학" }],
      instructors: [],
      timetable: [],
    });
  });

  it("unpublishes a study room that the owner added", async () => {
    const { academyId } = await createApprovedVerification({ studyRoom: STUDY_ROOM });

    await revokeOwner(academyId);

    await api.guest.get(`/academies/${academyId}`).expect(404);
    expect((await api.guest.get("/academies").query({ searchText: "햇살" })).body.items).toEqual(
      [],
    );
  });

  it("sends every later verification on the listing to the operator", async () => {
    const { id: academyId } = await createAcademy(api, { name: "새봄수학과학학원" });
    await (await createApplicant(api)).submitVerification({ academyId });
    await revokeOwner(academyId);
    const director = await createApplicant(api);

    await director.submitVerification({ academyId });

    expect((await director.getOwnership()).verification.reason).toBe("operatorReview");
  });
});
