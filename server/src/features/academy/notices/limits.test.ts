import { expect, it } from "vitest";
import { getAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { buildNoticeInput } from "../../../../dev/factories/inbox.ts";
import { createRosterFamily } from "../../../../dev/factories/roster.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { enforceNoticeLimits } from "./limits.ts";

const api = setUpTestApi();

it.each([
  [100, 1, "An academy can send 100 notices a day. Try again in 24 hours."],
  [
    5,
    3000,
    "A day's notices can go to 15,000 students in all. Choose fewer, or try again in 24 hours.",
  ],
])(
  "rejects a notice after %i notices to %i students",
  async (noticeCount, recipientCount, expectedMessage) => {
    const family = await createRosterFamily(api);
    const { accountId } = await getAcademyOwner(api, family.academy.id);
    for (let index = 0; index < noticeCount; index++)
      await enforceNoticeLimits(api, accountId, recipientCount);

    const { body } = await api
      .as(family.director)
      .post(`/academies/${family.academy.id}/notices`)
      .set("Accept-Language", "en")
      .send(buildNoticeInput(family));

    expect(body.message).toBe(expectedMessage);
  },
);
