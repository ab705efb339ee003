import { describe, expect, it } from "vitest";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createPointAtDistance, ENTRANCE_POSITION } from "../../../../dev/factories/attendance.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

async function createOwner() {
  const { director, academy } = await createAcademyOwner(api, {
    ...createPointAtDistance(30),
    positionPrecision: "building",
  });
  const path = `/academies/${academy.id}/entrance`;
  return {
    academy,
    getCode: async () => (await api.as(director).get(path).expect(200)).body.code,
    setEntrance: (point) => api.as(director).put(path).send(point),
  };
}

describe("the entrance", () => {
  it("has no code while the academy has only a building position", async () => {
    const owner = await createOwner();

    expect(await owner.getCode()).toBeNull();
  });

  it("keeps its code when the position changes", async () => {
    const owner = await createOwner();
    await owner.setEntrance(ENTRANCE_POSITION);
    const { signature } = await owner.getCode();

    await owner.setEntrance(createPointAtDistance(20)).expect(204);

    expect(await owner.getCode()).toMatchObject({ signature });
  });

  it("becomes the academy's position in search", async () => {
    const owner = await createOwner();

    await owner.setEntrance(ENTRANCE_POSITION);

    const { body } = await api.guest
      .get("/academies")
      .query({ ...ENTRANCE_POSITION, sort: "distance" });
    expect(body.items).toMatchObject([{ id: owner.academy.id, distanceM: 0 }]);
  });

  it("is rejected outside Korea", async () => {
    const owner = await createOwner();

    const { body } = await owner.setEntrance({ lat: 0, lng: 0 });

    expect(body.code).toBe("entranceOutsideKorea");
  });
});
