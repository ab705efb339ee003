import { expect, it } from "vitest";
import { createAcademyMember } from "../../../../dev/factories/academyMembers.ts";
import { createInquiry } from "../../../../dev/factories/inquiries.ts";
import { createRosterEntry, createRosterFamily } from "../../../../dev/factories/roster.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

async function createOpenAccount() {
  const family = await createRosterFamily(api);
  const academyId = family.academy.id;
  await createRosterEntry(api, academyId);
  await createAcademyMember(api, academyId, { role: "manager" });
  await createInquiry(api, { academyId, fromUserId: family.parent.id });
  return { ...family, path: `/academies/${academyId}/closing` };
}

it("counts what a closing affects", async () => {
  const { director, path } = await createOpenAccount();

  const { body } = await api.as(director).get(path);

  expect(body).toEqual({ studentCount: 2, familyCount: 1, staffCount: 1, inquiryCount: 1 });
});

it("returns the listing to unverified in search", async () => {
  const { director, path } = await createOpenAccount();

  await api.as(director).post(path).expect(204);

  expect((await api.guest.get("/academies")).body.items).toMatchObject([{ isVerified: false }]);
});

it("marks a sent inquiry as no longer delivered", async () => {
  const { director, parent, path } = await createOpenAccount();

  await api.as(director).post(path).expect(204);

  const { body } = await api.as(parent).get("/me/inquiries");
  expect(body.items).toMatchObject([{ isAccountClosed: true }]);
});
