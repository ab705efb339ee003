import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createFamily } from "../../../../dev/factories/families.ts";
import { createQuestion } from "../../../../dev/factories/posts.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { listAuditEvents } from "../../../../test/auditEvents.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { findUserByEmail } from "../../identity/users/queries.ts";
import { deleteAccountByEmail, describeAccountDeletion } from "./operatorService.ts";

const api = setUpTestApi();

describe("describeAccountDeletion", () => {
  it("counts the user's children", async () => {
    const { parent } = await createFamily(api);

    expect(await describeAccountDeletion(api.db, parent.email)).toContain("another guardian: 1");
  });

  it("counts the academy accounts that the user owns", async () => {
    const { director } = await createAcademyOwner(api);

    expect(await describeAccountDeletion(api.db, director.email)).toContain("that close: 1");
  });
});

describe("deleteAccountByEmail", () => {
  it("deletes the user", async () => {
    const { parent } = await createFamily(api);

    await deleteAccountByEmail(api, parent.email, { posts: "anonymize" });

    expect(await findUserByEmail(api.db, parent.email)).toBeNull();
  });

  it.each([
    ["anonymize", 200],
    ["delete", 404],
  ])("with posts=%s makes the user's post return %i", async (posts, expectedStatus) => {
    const [user, academy] = [await createUser(api), await createAcademy(api)];
    const question = await createQuestion(api, academy.id, { authorId: user.id });

    await deleteAccountByEmail(api, user.email, { posts });

    expect((await api.guest.get(`/posts/${question.id}`)).status).toBe(expectedStatus);
  });

  it("records an audit event that does not identify the user", async () => {
    await deleteAccountByEmail(api, (await createUser(api)).email, { posts: "anonymize" });

    expect(await listAuditEvents(api, "userDeleted")).toMatchObject([
      { actorKind: "operator", subjectId: null, subjectName: null },
    ]);
  });

  it("rejects an unknown address", async () => {
    await expect(
      deleteAccountByEmail(api, "unknown@example.com", { posts: "anonymize" }),
    ).rejects.toThrow("No user has the address");
  });
});
