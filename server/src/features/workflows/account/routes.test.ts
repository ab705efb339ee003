import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createFamily, createTwoGuardianFamily } from "../../../../dev/factories/families.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { dumpTables } from "../../../../test/dumpTables.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

const NEIGHBORHOOD = { sido: "세종특별자치시", sigungu: "", dong: "새롬동" };

const getProfile = async (user) => (await api.as(user).get("/me")).body;
const updateProfile = (user, changes) => api.as(user).patch("/me").send(changes);
const deleteAccount = (user) => api.as(user).delete("/me").expect(204);

describe("GET /me", () => {
  it("lists a parent's children", async () => {
    const { parent, child } = await createFamily(api);

    expect((await getProfile(parent)).children).toEqual([
      { id: child.id, name: child.name, grade: child.grade, needsConsent: false },
    ]);
  });

  it("lists a student's guardians", async () => {
    const { parent, student } = await createFamily(api);

    expect((await getProfile(student)).guardians).toEqual([
      { id: parent.id, displayName: parent.displayName, phone: null },
    ]);
  });
});

describe("PATCH /me", () => {
  it("keeps the fields that are absent", async () => {
    const user = await createUser(api, { phone: "01000000001" });

    await updateProfile(user, { displayName: " 이바다 " });

    expect(await getProfile(user)).toMatchObject({ displayName: "이바다", phone: "01000000001" });
  });

  it("removes a phone that is null", async () => {
    const user = await createUser(api, { phone: "01000000001" });

    await updateProfile(user, { phone: null });

    expect((await getProfile(user)).phone).toBeNull();
  });

  it("saves a neighborhood that has no district", async () => {
    const user = await createUser(api);
    await createAcademy(api, NEIGHBORHOOD);

    await updateProfile(user, { neighborhood: NEIGHBORHOOD });

    expect((await getProfile(user)).neighborhood).toEqual(NEIGHBORHOOD);
  });

  it("rejects an unknown neighborhood", async () => {
    const response = await updateProfile(await createUser(api), { neighborhood: NEIGHBORHOOD });

    expect(response.body.code).toBe("unknownNeighborhood");
  });

  it("changes the role of a user without linked records", async () => {
    const user = await createUser(api);

    await updateProfile(user, { role: "director" });

    expect((await getProfile(user)).role).toBe("director");
  });

  it.each([
    ["parent", "student"],
    ["student", "parent"],
    ["director", "student"],
  ])("rejects changing a linked %s to a %s", async (currentRole, role) => {
    const users = { ...(await createFamily(api)), ...(await createAcademyOwner(api)) };

    expect((await updateProfile(users[currentRole], { role })).body.code).toBe("roleInUse");
  });
});

describe("DELETE /me", () => {
  it("makes the other guardian the primary guardian", async () => {
    const { parent, guardian, child } = await createTwoGuardianFamily(api);

    await deleteAccount(parent);

    const { body: links } = await api.as(guardian).get(`/children/${child.id}/links`);
    expect(links.guardians).toMatchObject([{ id: guardian.id, isPrimary: true }]);
  });

  it("keeps the child when an invited guardian leaves", async () => {
    const { parent, guardian } = await createTwoGuardianFamily(api);

    await deleteAccount(guardian);

    expect((await getProfile(parent)).children).toHaveLength(1);
  });

  it("deletes the child and the student when both guardians leave concurrently", async () => {
    const { parent, guardian } = await createTwoGuardianFamily(api);

    await Promise.all([deleteAccount(parent), deleteAccount(guardian)]);

    expect(await dumpTables(api.db)).toMatchObject({ children: [], users: [] });
  });

  it("notifies the guardian of a student who leaves", async () => {
    const { parent, student } = await createFamily(api);

    await deleteAccount(student);
    await api.runJobs();

    expect(api.pushSender.listPushes(parent.id)).toMatchObject([
      { title: "아이 휴대폰 연결이 해제됐어요" },
    ]);
  });

  it("withdraws a listing that the director added, with its address", async () => {
    const { director } = await createAcademyOwner(api, { sourceId: null, type: "studyRoom" });

    await deleteAccount(director);

    const { rows } = await api.db.query("SELECT status, address FROM academies");
    expect(rows).toEqual([{ status: "unpublished", address: "" }]);
  });

  it("returns a director's academy to unverified", async () => {
    const { director, academy } = await createAcademyOwner(api);

    await deleteAccount(director);

    expect((await api.guest.get(`/academies/${academy.id}`)).body.isVerified).toBe(false);
  });
});
