import { formatRegion, getParentRegion, sortByProvince } from "./regions";

describe("formatRegion", () => {
  it("translates the province and keeps the Korean district and neighborhood", () => {
    expect(formatRegion({ sido: "서울특별시", sigungu: "강남구", dong: "대치동" })).toBe(
      "Seoul 강남구 대치동",
    );
  });

  it("skips the district that 세종특별자치시 lacks", () => {
    expect(formatRegion({ sido: "세종특별자치시", sigungu: "", dong: "보람동" })).toBe(
      "Sejong 보람동",
    );
  });

  it("keeps the official name of a province that has no short name", () => {
    expect(formatRegion({ sido: "새이름특별시" })).toBe("새이름특별시");
  });
});

describe("sortByProvince", () => {
  it("sorts 서울 and 경기 before provinces that precede them alphabetically", () => {
    const regions = ["강원특별자치도", "경기도", "서울특별시"].map((sido) => ({ sido }));

    expect(sortByProvince(regions).map(({ sido }) => sido)).toEqual([
      "서울특별시",
      "경기도",
      "강원특별자치도",
    ]);
  });
});

describe("getParentRegion", () => {
  it.each([
    [{ sido: "서울특별시" }, {}],
    [{ sido: "서울특별시", sigungu: "강남구" }, { sido: "서울특별시" }],
    [
      { sido: "서울특별시", sigungu: "강남구", dong: "대치동" },
      { sido: "서울특별시", sigungu: "강남구" },
    ],
    [{ sido: "세종특별자치시", sigungu: "", dong: "아름동" }, { sido: "세종특별자치시" }],
  ])("returns the region that lists %j", (region, expected) => {
    expect(getParentRegion(region)).toEqual(expected);
  });
});
