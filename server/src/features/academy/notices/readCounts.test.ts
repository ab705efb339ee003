import { expect, it } from "vitest";
import { createNotice } from "../../../../dev/factories/inbox.ts";
import { createRosterFamily } from "../../../../dev/factories/roster.ts";
import { listInbox } from "../../../../test/inbox.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

async function markNoticeWithAll() {
  const family = await createRosterFamily(api);
  await createNotice(api, family);
  await api.as(family.parent).post("/me/inbox/read").send({}).expect(204);
  return family;
}

async function getReadCount({ director, academy }) {
  const { body } = await api.as(director).get(`/academies/${academy.id}/notices`).expect(200);
  return body.items[0].readCount;
}

it("does not count a notice that was only marked with all the others", async () => {
  expect(await getReadCount(await markNoticeWithAll())).toBe(0);
});

it("counts a notice that is opened after it was marked", async () => {
  const family = await markNoticeWithAll();
  const [item] = await listInbox(api, family.parent);

  await api.as(family.parent).post("/me/inbox/read").send({ itemId: item.id }).expect(204);

  expect(await getReadCount(family)).toBe(1);
});
