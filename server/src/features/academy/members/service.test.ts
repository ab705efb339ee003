import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createAcademyMember, createClass } from "../../../../dev/factories/academyMembers.ts";
import { assignAcademyOwner, createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { buildNewInquiry } from "../../../../dev/factories/inquiries.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { listNotifiedUserIds } from "../../../../test/storedNotifications.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { createApplicant } from "../../../../test/verifications.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import { addAcademyMember, removeAcademyMember } from "./service.ts";

const api = setUpTestApi();

async function createStaffedAcademy() {
  const { academy, director, owner } = await createAcademyOwner(api);
  const classIds = [(await createClass(api, academy.id)).id];
  const manager = await createAcademyMember(api, academy.id, { role: "manager" });
  const instructor = await createAcademyMember(api, academy.id, { role: "instructor", classIds });
  return { academy, director, owner, manager, instructor, classIds };
}

async function postInquiry(academy) {
  await api
    .as(await createUser(api))
    .post(`/academies/${academy.id}/inquiries`)
    .send(buildNewInquiry())
    .expect(200);
}

async function getMemberships(user) {
  return (await api.as(user).get("/me/memberships").expect(200)).body.memberships;
}

describe("GET /me/memberships", () => {
  it("returns an instructor's permissions and classes", async () => {
    const { academy, instructor, classIds } = await createStaffedAcademy();

    expect(await getMemberships(instructor)).toEqual([
      {
        academy: { id: academy.id, name: academy.name },
        role: "instructor",
        permissions: [
          "readRoster",
          "manageAttendance",
          "manageNotices",
          "manageGrades",
          "draftReports",
        ],
        classes: [{ id: classIds[0], name: "중1 A반" }],
      },
    ]);
  });

  it("includes a further academy that an owner verifies", async () => {
    const director = await createApplicant(api);
    await assignAcademyOwner(api, (await createAcademy(api)).id, director.id);
    const { id: academyId } = await createAcademy(api, { name: "새봄수학과학학원" });

    await director.submitVerification({ academyId }).expect(204);

    expect(await getMemberships(director)).toMatchObject([{ role: "owner" }, { role: "owner" }]);
  });
});

describe("an open account", () => {
  it("rejects a second owner", async () => {
    const { owner } = await createAcademyOwner(api);
    const { id: userId } = await createUser(api);

    const addition = addAcademyMember(api, owner, {
      accountId: owner.accountId,
      userId,
      role: "owner",
    });

    await expect(addition).rejects.toThrow("one_owner");
  });

  it("rejects the removal of its owner", async () => {
    const { owner } = await createAcademyOwner(api);

    await expect(removeAcademyMember(api, owner, owner)).rejects.toThrow("has no owner");
  });
});

describe("a notification to members", () => {
  it("reaches the roles that have its permission", async () => {
    const { academy, director, manager } = await createStaffedAcademy();

    await postInquiry(academy);

    expect(await listNotifiedUserIds(api, "inquiry")).toEqual([director.id, manager.id].toSorted());
  });

  it("reaches only the instructors of its classes", async () => {
    const { academy, owner, director, manager, instructor, classIds } =
      await createStaffedAcademy();
    await createAcademyMember(api, academy.id, { role: "instructor" });
    const text = { ko: "알림", en: "Alert" };

    await enqueueNotification(api, {
      kind: "inquiry",
      recipients: "members",
      accountId: owner.accountId,
      permission: "manageAttendance",
      classIds,
      title: text,
      body: text,
    });

    expect(await listNotifiedUserIds(api, "inquiry")).toEqual(
      [director.id, manager.id, instructor.id].toSorted(),
    );
  });

  it("is deleted with the membership", async () => {
    const { academy, owner, director, manager } = await createStaffedAcademy();
    await postInquiry(academy);

    await removeAcademyMember(api, owner, manager);

    expect(await listNotifiedUserIds(api, "inquiry")).toEqual([director.id]);
  });
});

it("changes the Access-Version of a removed member", async () => {
  const { owner, manager } = await createStaffedAcademy();

  await removeAcademyMember(api, owner, manager);

  expect((await api.as(manager).get("/me")).headers["access-version"]).toBe("1");
});
