import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();
const VIEW = { south: 37.48, west: 127.04, north: 37.52, east: 127.08 };
const GANGNAM = { sido: "서울특별시", sigungu: "강남구" };
const HAEUNDAE_ACADEMY = { sido: "부산광역시", sigungu: "해운대구", lat: 35.16, lng: 129.16 };

function createLocatedAcademy(overrides = {}) {
  return createAcademy(api, {
    ...GANGNAM,
    lat: 37.5,
    lng: 127.06,
    positionPrecision: "building",
    ...overrides,
  });
}

async function getEnclosingRegion() {
  return (await api.guest.get("/regions/enclosing").query(VIEW).expect(200)).body;
}

describe("getEnclosingRegion", () => {
  it("returns the district of the academies in view", async () => {
    await createLocatedAcademy();
    await createLocatedAcademy(HAEUNDAE_ACADEMY);

    expect(await getEnclosingRegion()).toEqual(GANGNAM);
  });

  it("returns the province when the view spans two districts", async () => {
    await createLocatedAcademy();
    await createLocatedAcademy({ sigungu: "송파구" });

    expect(await getEnclosingRegion()).toEqual({ sido: "서울특별시", sigungu: null });
  });

  it("returns no region when two provinces have a district of the same name", async () => {
    await createLocatedAcademy({ sigungu: "중구" });
    await createLocatedAcademy({ sido: "인천광역시", sigungu: "중구" });

    expect(await getEnclosingRegion()).toEqual({ sido: null, sigungu: null });
  });

  it("returns the nearest academy's district when another dong's point is nearer", async () => {
    await createLocatedAcademy({ lat: 37.53 });
    await createLocatedAcademy({ lat: 37.63 });
    await createLocatedAcademy({ sigungu: "송파구", lat: 37.45 });

    expect(await getEnclosingRegion()).toEqual(GANGNAM);
  });

  it("returns the nearest district when the view has no academy", async () => {
    await createLocatedAcademy({ lat: 37.6 });
    await createLocatedAcademy(HAEUNDAE_ACADEMY);

    expect(await getEnclosingRegion()).toEqual(GANGNAM);
  });
});
