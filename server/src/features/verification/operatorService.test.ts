import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../dev/factories/academies.ts";
import { createAcademyOwner } from "../../../dev/factories/academyOwners.ts";
import { createClaimant, STUDY_ROOM } from "../../../test/claims.ts";
import { createCourseEdit } from "../../../test/courseEdits.ts";
import { createDirectoryRow, setUpImporter } from "../../../test/importer/fixtures.ts";
import { setUpTestApi } from "../../../test/testApi.ts";
import {
  approveClaim,
  describeRevocation,
  rejectClaim,
  revokeOwnership,
} from "./operatorService.ts";
import { listVerifications } from "./queries.ts";

const api = setUpTestApi();
const importer = setUpImporter(api);

async function createPendingClaim(target) {
  // A neighborhood is selectable only when it has a listing.
  if (target.studyRoom) await createAcademy(api, { dong: target.studyRoom.dong });
  const director = await createClaimant(api);
  await director.submitClaim(target).expect(204);
  const [{ id }] = await listVerifications(api.db, "pending");
  return { director, claimId: id };
}

async function createApprovedClaim(target) {
  const { director, claimId } = await createPendingClaim(target);
  await approveClaim(api, claimId);
  const { academy } = await director.getOwnership();
  return { director, academyId: academy.id };
}

async function createImportedOwner() {
  await importer.importDirectory([createDirectoryRow()]);
  const [academy] = await importer.listAcademies();
  return createApprovedClaim({ academyId: academy.id });
}

function revokeOwner(academyId) {
  return revokeOwnership(api, academyId, "명의 도용");
}

it("lists a disputed claim with its claimant and the current owner", async () => {
  const owner = await createAcademyOwner(api);
  const { director } = await createPendingClaim({ academyId: owner.academy.id });

  expect(await listVerifications(api.db, "pending")).toMatchObject([
    { email: director.email, ownerEmail: owner.director.email, address: owner.academy.address },
  ]);
});

describe("approveClaim", () => {
  it("makes the claimant the owner", async () => {
    const academy = await createAcademy(api);

    const { academyId } = await createApprovedClaim({ academyId: academy.id });

    expect(academyId).toBe(academy.id);
  });

  it("publishes a study room in search", async () => {
    await createApprovedClaim({ studyRoom: STUDY_ROOM });

    const { body } = await api.guest.get("/academies").query({ nameQuery: "햇살" });
    expect(body.items).toMatchObject([{ name: "햇살공부방", type: "studyRoom", isVerified: true }]);
  });

  it("refuses an academy that has an owner", async () => {
    const { academy } = await createAcademyOwner(api);
    const { claimId } = await createPendingClaim({ academyId: academy.id });

    await expect(approveClaim(api, claimId)).rejects.toThrow("has an owner");
  });

  it("does not apply to a claim that replaced the reviewed one", async () => {
    const { director, claimId } = await createPendingClaim({ studyRoom: STUDY_ROOM });
    await director.submitClaim({ academyId: (await createAcademy(api)).id });

    await expect(approveClaim(api, claimId)).rejects.toThrow("No pending claim");
  });
});

it("shows the director the operator's reason for a rejection", async () => {
  const { director, claimId } = await createPendingClaim({ studyRoom: STUDY_ROOM });

  await rejectClaim(api, claimId, "신고번호를 찾을 수 없어요.");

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
    const { academyId } = await createApprovedClaim({ studyRoom: STUDY_ROOM });

    await revokeOwner(academyId);

    await api.guest.get(`/academies/${academyId}`).expect(404);
    expect((await api.guest.get("/academies").query({ nameQuery: "햇살" })).body.items).toEqual([]);
  });

  it("sends every later claim on the listing to the operator", async () => {
    const { id: academyId } = await createAcademy(api, { name: "새봄수학과학학원" });
    await (await createClaimant(api)).submitClaim({ academyId });
    await revokeOwner(academyId);
    const director = await createClaimant(api);

    await director.submitClaim({ academyId });

    expect((await director.getOwnership()).verification.reason).toBe("operatorReview");
  });
});
