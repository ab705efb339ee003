import { describe, expect, it } from "vitest";
import { createChild } from "../../../../dev/factories/families.ts";
import { createSharingFamily } from "../../../../dev/factories/locationShares.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { listPushes } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { createSession } from "../../identity/sessions/service.ts";
import { issuePairingCode } from "./pairingService.ts";

const api = setUpTestApi();

const getProfileStatus = async (user) => (await api.as(user).get("/me")).status;

async function pairPhone({ parent, child }) {
  const { code } = await issuePairingCode(api, child.id, parent.id);
  return (await api.guest.post("/auth/pair").send({ code }).expect(200)).body;
}

async function signInByMail({ email }) {
  await api.guest.post("/auth/request-code").send({ email });
  const code = api.mailer.findLastSignInCode(email);
  return (await api.guest.post("/auth/verify").send({ email, code }).expect(200)).body;
}

async function createFamilyPairedByMail() {
  const parent = await createUser(api);
  const student = await createUser(api, { role: "student" });
  await createChild(api, parent.id, { linkedStudentUserId: student.id });
  return { parent, student };
}

describe("pairing another phone", () => {
  it("ends the earlier phone's session", async () => {
    const family = await createSharingFamily(api);

    await pairPhone(family);

    expect(await getProfileStatus(family.student)).toBe(401);
  });

  it("erases the earlier phone's position", async () => {
    await pairPhone(await createSharingFamily(api));

    expect((await api.db.query("SELECT FROM shared_positions")).rowCount).toBe(0);
  });
});

describe("a student who signs in by mail", () => {
  it("has other sessions revoked by pairing", async () => {
    const parent = await createUser(api);
    const child = await createChild(api, parent.id);
    const student = await createUser(api, { role: "student" });
    const otherPhone = { token: await createSession(api, student.id) };
    const { code } = await issuePairingCode(api, child.id, parent.id);

    await api.as(student).post("/me/pairing").send({ code }).expect(204);

    expect(await getProfileStatus(otherPhone)).toBe(401);
  });

  it("keeps only the latest session while paired", async () => {
    const { student } = await createFamilyPairedByMail();

    const newPhone = await signInByMail(student);

    expect([await getProfileStatus(student), await getProfileStatus(newPhone)]).toEqual([401, 200]);
  });

  it("notifies the guardians by signing in on another phone", async () => {
    const { parent, student } = await createFamilyPairedByMail();

    await signInByMail(student);

    expect(await listPushes(api, parent)).toMatchObject([{ title: "아이 휴대폰이 연결됐어요" }]);
  });
});
