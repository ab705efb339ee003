import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createQuestion, createReply } from "../../../../dev/factories/posts.ts";
import { createRosterFamily } from "../../../../dev/factories/roster.ts";
import { listAuditEvents } from "../../../../test/auditEvents.ts";
import { createCourseEdit } from "../../../../test/courseEdits.ts";
import { createDirectoryRow, setUpImporter } from "../../../../test/importer/fixtures.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { createApplicant, STUDY_ROOM } from "../../../../test/verifications.ts";
import { approveVerification } from "../../academy/verification/operatorService.ts";
import { listVerifications } from "../../academy/verification/queries.ts";
import { describeRevocation, revokeOwnership } from "../../workflows/revocation/service.ts";

const api = setUpTestApi();
const importer = setUpImporter(api);

async function createApprovedVerification(target) {
  // A neighborhood is selectable only when it has a listing.
  if (target.newListing) await createAcademy(api, { dong: target.newListing.dong });
  const director = await createApplicant(api);
  await director.submitVerification(target).expect(204);
  await approveVerification(api, (await listVerifications(api.db, "pending"))[0].id);
  const { memberships } = await director.listMemberships();
  return { director, academyId: memberships[0].academy.id };
}

async function createImportedOwner() {
  await importer.importDirectory([createDirectoryRow()]);
  const [academy] = await importer.listAcademies();
  return createApprovedVerification({ academyId: academy.id });
}

function revokeOwner(academyId) {
  return revokeOwnership(api, academyId, "명의 도용");
}

describe("revokeOwnership", () => {
  it("is described with the number of members who lose access", async () => {
    const { academyId } = await createImportedOwner();

    expect(await describeRevocation(api.db, academyId)).toContain("Members who lose access: 1");
  });

  it("rejects an academy without an owner", async () => {
    const academy = await createAcademy(api);

    await expect(revokeOwner(academy.id)).rejects.toThrow("has no owner");
  });

  it("keeps the roster", async () => {
    const { academy, rosterEntry } = await createRosterFamily(api);

    await revokeOwner(academy.id);

    const { rows } = await api.db.query("SELECT id FROM roster_entries");
    expect(rows).toEqual([{ id: rosterEntry.id }]);
  });

  it("records the operator's action", async () => {
    const { academy } = await createAcademyOwner(api);

    await revokeOwner(academy.id);

    expect(await listAuditEvents(api, "ownerRevoked")).toMatchObject([
      { actorKind: "operator", details: { reason: "명의 도용" } },
    ]);
  });

  it("hides the owner's replies", async () => {
    const { academy, owner } = await createAcademyOwner(api);
    const question = await createQuestion(api, academy.id);
    await createReply(api, question, { authorId: owner.userId, accountId: owner.accountId });

    await revokeOwner(academy.id);

    expect((await api.guest.get(`/posts/${question.id}`)).body.items).toEqual([]);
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

    const { verification } = await director.listMemberships();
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
    const { academyId } = await createApprovedVerification({ newListing: STUDY_ROOM });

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

    expect((await director.listMemberships()).verification.reason).toBe("operatorReview");
  });
});
