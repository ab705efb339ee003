import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createAcademyMember } from "../../../../dev/factories/academyMembers.ts";
import { assignAcademyOwner, createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createReview } from "../../../../dev/factories/posts.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { removeAcademyMember } from "../../academy/members/service.ts";

const api = setUpTestApi();

async function getReviewPage(academy) {
  return (await api.guest.get(`/academies/${academy.id}/reviews`).expect(200)).body;
}

async function createOwnerReview() {
  const academy = await createAcademy(api);
  const { authorId } = await createReview(api, academy.id);
  await assignAcademyOwner(api, academy.id, authorId);
  return academy;
}

describe("a review whose author becomes the owner", () => {
  it("is not listed", async () => {
    expect((await getReviewPage(await createOwnerReview())).items).toEqual([]);
  });

  it("is not counted in the academy's rating", async () => {
    const academy = await createOwnerReview();

    const { body } = await api.guest.get(`/academies/${academy.id}`);

    expect(body).toMatchObject({ rating: null, reviewCount: 0 });
  });
});

it("counts a review again when its author's membership ends", async () => {
  const { academy, owner } = await createAcademyOwner(api);
  const manager = await createAcademyMember(api, academy.id, { role: "manager" });
  await createReview(api, academy.id, { authorId: manager.id });

  await removeAcademyMember(api, owner, manager);

  expect((await getReviewPage(academy)).summary.reviewCount).toBe(1);
});

it("rejects a member's new review of their academy", async () => {
  const { academy, director } = await createAcademyOwner(api);

  const { body } = await api
    .as(director)
    .post(`/academies/${academy.id}/reviews`)
    .send({ rating: 5, text: "최고예요." });

  expect(body.code).toBe("ownAcademyReview");
});
