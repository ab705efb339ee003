import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createEnrollment } from "../../../../dev/factories/enrollments.ts";
import {
  createChild,
  createFamily,
  createTwoGuardianFamily,
} from "../../../../dev/factories/families.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { dumpTables } from "../../../../test/dumpTables.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { MAX_CHILD_COUNT } from "./service.ts";

const api = setUpTestApi();

const getChildren = async (user) => (await api.as(user).get("/me/household")).body.children;

function postChild(user, overrides = {}) {
  return api
    .as(user)
    .post("/children")
    .send({ id: randomUUID(), name: "지우", grade: "middle1", ...overrides });
}

describe("POST /children", () => {
  it("stores the child under the client's id, with the caller as primary guardian", async () => {
    const parent = await createUser(api);
    const id = randomUUID();

    await postChild(parent, { id });

    expect(await getChildren(parent)).toEqual([
      {
        id,
        name: "지우",
        grade: "middle1",
        phone: null,
        needsGradeConfirmation: false,
        isPrimaryGuardian: true,
        enrollments: [],
      },
    ]);
  });

  it("accepts a repeat with the same idempotency key and stores one child", async () => {
    const parent = await createUser(api);
    const id = randomUUID();
    await postChild(parent, { id }).set("Idempotency-Key", id);

    await postChild(parent, { id }).set("Idempotency-Key", id).expect(204);

    expect(await getChildren(parent)).toHaveLength(1);
  });

  it("grants no access to another household's child through its id", async () => {
    const { child } = await createFamily(api);
    const otherParent = await createUser(api);

    await postChild(otherParent, { id: child.id }).expect(409);

    expect(await getChildren(otherParent)).toEqual([]);
  });

  it("rejects a child past MAX_CHILD_COUNT", async () => {
    const parent = await createUser(api);
    for (let index = 0; index < MAX_CHILD_COUNT; index += 1) await createChild(api, parent.id);

    const response = await postChild(parent);

    expect(response.body.code).toBe("tooManyChildren");
  });

  it("enforces MAX_CHILD_COUNT for concurrent requests", async () => {
    const parent = await createUser(api);

    await Promise.all(Array.from({ length: MAX_CHILD_COUNT + 4 }, () => postChild(parent)));

    expect(await getChildren(parent)).toHaveLength(MAX_CHILD_COUNT);
  });
});

describe("PATCH /children/{childId}", () => {
  it("keeps a field that the body omits", async () => {
    const { parent, child } = await createTwoGuardianFamily(api);

    await api.as(parent).patch(`/children/${child.id}`).send({ grade: "high1" });

    const { body: profile } = await api.as(parent).get("/me");
    expect(profile.children).toMatchObject([{ name: child.name, grade: "high1" }]);
  });

  it("renames the student who signed in with a pairing code", async () => {
    const { parent, student, child } = await createTwoGuardianFamily(api);

    await api.as(parent).patch(`/children/${child.id}`).send({ name: "서준" });

    expect((await api.as(student).get("/me")).body.displayName).toBe("서준");
  });

  it("allows a second guardian to change the name and grade", async () => {
    const { parent, child, guardian } = await createTwoGuardianFamily(api);

    await api.as(guardian).patch(`/children/${child.id}`).send({ name: "서준", grade: "high1" });

    expect(await getChildren(parent)).toMatchObject([{ name: "서준", grade: "high1" }]);
  });
});

describe("DELETE /children/{childId}", () => {
  it("leaves no row that refers to the child", async () => {
    const { parent, child } = await createFamily(api);
    await createEnrollment(api, child.id);

    await api.as(parent).delete(`/children/${child.id}`);

    expect(JSON.stringify(await dumpTables(api.db))).not.toContain(child.id);
  });

  it("deletes the paired student's account when it has no mail address", async () => {
    const { parent, student, child } = await createFamily(api);

    await api.as(parent).delete(`/children/${child.id}`);

    expect(JSON.stringify(await dumpTables(api.db))).not.toContain(student.id);
  });

  it("rejects a guardian who is not the primary one", async () => {
    const { child, guardian } = await createTwoGuardianFamily(api);

    const response = await api.as(guardian).delete(`/children/${child.id}`);

    expect(response.status).toBe(403);
  });
});
