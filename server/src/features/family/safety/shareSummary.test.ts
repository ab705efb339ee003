import { describe, expect, it } from "vitest";
import { createSharingFamily, SHARED_POSITION } from "../../../../dev/factories/locationShares.ts";
import { readLocation } from "../../../../test/locationSharing.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

const pauseShare = ({ student, share }) =>
  api.as(student).put(`/me/location-shares/${share.id}/pause`).expect(204);

async function readSummary({ parent }) {
  return (await api.as(parent).get("/me/child-safety-statuses").expect(200)).body.items[0].share;
}

it("returns the age of the last position in a share's summary", async () => {
  const family = await createSharingFamily(api);

  api.clock.advanceTime({ minutes: 25 });

  expect((await readSummary(family)).positionAgeSeconds).toBe(1500);
});

describe("a paused share", () => {
  it("is marked in the summary", async () => {
    const family = await createSharingFamily(api);

    await pauseShare(family);

    expect((await readSummary(family)).isPaused).toBe(true);
  });

  it("keeps its last position", async () => {
    const family = await createSharingFamily(api);

    await pauseShare(family);

    expect((await readLocation(api, family)).position).toMatchObject(SHARED_POSITION);
  });

  it("resumes with the next position", async () => {
    const family = await createSharingFamily(api);
    await pauseShare(family);

    await api
      .as(family.student)
      .put(`/me/location-shares/${family.share.id}/position`)
      .send(SHARED_POSITION);

    expect((await readSummary(family)).isPaused).toBe(false);
  });
});
