import { expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createReview } from "../../../../dev/factories/posts.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { recreateAccount } from "../../../../test/recreateAccount.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

function postReview(user, academy) {
  return api
    .as(user)
    .post(`/academies/${academy.id}/reviews`)
    .send({ rating: 1, text: "별로예요." });
}

async function createReviewedAcademy() {
  const academy = await createAcademy(api);
  const parent = await createUser(api, { email: "parent@example.com" });
  await postReview(parent, academy).expect(200);
  return { academy, parent };
}

it("rejects a second review from a new account with the same address", async () => {
  const { academy, parent } = await createReviewedAcademy();

  const { body } = await postReview(await recreateAccount(api, parent), academy);

  expect(body.code).toBe("mailboxReviewExists");
});

it("rejects a second review when the first was stored without a mailbox hash", async () => {
  const [academy, parent] = [await createAcademy(api), await createUser(api)];
  await createReview(api, academy.id, { authorId: parent.id });

  const { body } = await postReview(await recreateAccount(api, parent), academy);

  expect(body.code).toBe("mailboxReviewExists");
});

it("rejects a second review from the address with a +tag", async () => {
  const { academy } = await createReviewedAcademy();

  const { body } = await postReview(
    await createUser(api, { email: "parent+2@example.com" }),
    academy,
  );

  expect(body.code).toBe("mailboxReviewExists");
});

it("accepts a review when the first was deleted with its account", async () => {
  const { academy, parent } = await createReviewedAcademy();
  await api.as(parent).delete("/me?posts=delete").expect(204);

  const { status } = await postReview(await createUser(api, { email: parent.email }), academy);

  expect(status).toBe(200);
});
