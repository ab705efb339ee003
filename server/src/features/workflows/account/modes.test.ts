import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createAcademyMember } from "../../../../dev/factories/academyMembers.ts";
import { assignAcademyOwner, createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createChild } from "../../../../dev/factories/families.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

async function listTopics(client) {
  const { body } = await client.get("/me/notification-settings").expect(200);
  return body.items.map(({ topic }) => topic);
}

describe.each([
  ["parent", "director"],
  ["director", "parent"],
])("a guardian and owner who switches from %s to %s", (initialRole, role) => {
  async function switchMode() {
    const user = await createUser(api, { role: initialRole });
    const child = await createChild(api, user.id);
    const { academyId } = await assignAcademyOwner(api, (await createAcademy(api)).id, user.id);
    const client = api.as(user);
    await client.patch("/me").send({ role }).expect(204);
    return { client, child, academyId };
  }

  it("reads their child's scores", async () => {
    const { client, child } = await switchMode();

    expect((await client.get(`/children/${child.id}/recent-scores`)).status).toBe(200);
  });

  it("reads their roster", async () => {
    const { client, academyId } = await switchMode();

    expect((await client.get(`/academies/${academyId}/roster`)).status).toBe(200);
  });

  it("has the notification topics of both", async () => {
    const { client } = await switchMode();

    expect(await listTopics(client)).toEqual(expect.arrayContaining(["attendance", "inquiry"]));
  });
});

it("omits the inquiry topic for an instructor", async () => {
  const { academy } = await createAcademyOwner(api);
  const instructor = await createAcademyMember(api, academy.id, { role: "instructor" });

  expect(await listTopics(api.as(instructor))).not.toContain("inquiry");
});
