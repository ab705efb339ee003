import { describe, expect, it } from "vitest";
import { createChild, createFamily } from "../../../../dev/factories/families.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { dumpTables } from "../../../../test/dumpTables.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { waitForBlockedProcess } from "../../../../test/waitForBlockedProcess.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import { CODE_ENTRY_THROTTLE } from "../../identity/codes/singleUseCodes.ts";
import { issueLinkCode } from "./linkCodeService.ts";

const api = setUpTestApi();

async function createUnpairedFamily() {
  const parent = await createUser(api);
  return { parent, child: await createChild(api, parent.id) };
}

const requestCode = ({ parent, child }) =>
  api.as(parent).post(`/children/${child.id}/pairing-code`);
const issueCode = async (family) => (await requestCode(family).expect(200)).body.code;
const redeemCode = (code) => api.guest.post("/auth/pair").send({ code });
const unpairStudent = ({ parent, child }) =>
  api.as(parent).delete(`/children/${child.id}/student`).expect(204);
const readTable = async (tableName) =>
  (await dumpTables(api.db))[tableName].map((row) => JSON.parse(row));

async function createFamilyPairedByEmail() {
  const family = await createUnpairedFamily();
  const student = await createUser(api, { role: "student" });
  const code = await issueCode(family);
  await api.as(student).post("/me/pairing").send({ code }).expect(204);
  return { ...family, student };
}

describe("a pairing code", () => {
  it("signs the child in without a mail address", async () => {
    const family = await createUnpairedFamily();

    const { body: session } = await redeemCode(await issueCode(family));

    expect((await api.as(session).get("/me")).body).toMatchObject({
      role: "student",
      email: null,
      displayName: family.child.name,
      guardians: [{ id: family.parent.id }],
    });
  });

  it("returns the same user to a second phone", async () => {
    const family = await createFamily(api);

    expect((await redeemCode(await issueCode(family))).body.userId).toBe(family.student.id);
  });

  it("succeeds for one of three concurrent requests", async () => {
    const code = await issueCode(await createUnpairedFamily());

    const responses = await Promise.all([code, code, code].map(redeemCode));

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 422, 422]);
  });

  it("expires after ten minutes", async () => {
    const code = await issueCode(await createUnpairedFamily());
    api.clock.advanceTime({ minutes: 10 });

    expect((await redeemCode(code)).body.code).toBe("invalidPairingCode");
  });

  it("is replaced by the next code", async () => {
    const family = await createUnpairedFamily();
    const firstCode = await issueCode(family);
    await issueCode(family);

    expect((await redeemCode(firstCode)).body.code).toBe("invalidPairingCode");
  });

  it("is rejected when the next code is issued during its use", async () => {
    const family = await createUnpairedFamily();
    const firstCode = await issueCode(family);
    const key = { kind: "pairing", childId: family.child.id, issuedByUserId: family.parent.id };
    let errorCode;

    await runInTransaction(api.pool, async (db) => {
      await db.query("SELECT FROM children FOR NO KEY UPDATE");
      errorCode = redeemCode(firstCode).then(({ body }) => body.code);
      await waitForBlockedProcess(api.db);
      await issueLinkCode({ ...api, db }, key);
    });

    expect(await errorCode).toBe("invalidPairingCode");
  });

  it("is rejected after too many wrong entries", async () => {
    const code = await issueCode(await createUnpairedFamily());
    await Promise.all(Array(CODE_ENTRY_THROTTLE.maxUseCount).fill("AAAAA-AAAAA").map(redeemCode));

    expect((await redeemCode(code)).status).toBe(429);
  });

  it("notifies its issuer when it is used", async () => {
    const family = await createUnpairedFamily();

    await redeemCode(await issueCode(family));
    await api.runJobs();

    expect(api.pushSender.listPushes(family.parent.id)).toMatchObject([
      { title: "아이 휴대폰이 연결됐어요" },
    ]);
  });
});

describe("a student without a mail address", () => {
  it("loses a session that the guardian revokes", async () => {
    const { parent, student, child } = await createFamily(api);
    const { body: links } = await api.as(parent).get(`/children/${child.id}/links`);

    await api
      .as(parent)
      .delete(`/children/${child.id}/student/sessions/${links.student.session.id}`);

    expect((await api.as(student).get("/me")).status).toBe(401);
  });

  it("is deleted when unpaired", async () => {
    const family = await createFamily(api);

    await unpairStudent(family);

    expect(await readTable("users")).toMatchObject([{ id: family.parent.id }]);
  });

  it("is deleted with the child's row", async () => {
    const { parent } = await createFamily(api);

    await api.db.query("DELETE FROM children");

    expect(await readTable("users")).toMatchObject([{ id: parent.id }]);
  });
});

describe("a student who signs in by mail", () => {
  it("pairs with a code", async () => {
    const { parent, student } = await createFamilyPairedByEmail();

    expect((await api.as(student).get("/me")).body.guardians).toMatchObject([{ id: parent.id }]);
  });

  it("keeps the account when unpaired", async () => {
    const family = await createFamilyPairedByEmail();

    await unpairStudent(family);

    expect((await api.as(family.student).get("/me")).body.guardians).toEqual([]);
  });

  it("cannot be signed in by a guardian's code", async () => {
    expect((await requestCode(await createFamilyPairedByEmail())).body.code).toBe(
      "childAlreadyPaired",
    );
  });

  it("cannot pair with a second child", async () => {
    const { student } = await createFamilyPairedByEmail();
    const code = await issueCode(await createUnpairedFamily());

    expect((await api.as(student).post("/me/pairing").send({ code })).body.code).toBe(
      "studentAlreadyPaired",
    );
  });

  it("rejects one of two codes that are redeemed concurrently", async () => {
    const student = await createUser(api, { role: "student" });
    const codes = [
      await issueCode(await createUnpairedFamily()),
      await issueCode(await createUnpairedFamily()),
    ];

    const responses = await Promise.all(
      codes.map((code) => api.as(student).post("/me/pairing").send({ code })),
    );

    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(["studentAlreadyPaired"]);
  });
});
