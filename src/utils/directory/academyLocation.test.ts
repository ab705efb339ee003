import { buildAcademy } from "../../../test/factories/academies";
import { createAcademyLocation } from "./academyLocation";

describe("createAcademyLocation", () => {
  it.each([
    ["entrance", "pin"],
    ["building", "pin"],
    ["dong", "dong"],
  ])("maps positionPrecision %s to a marker of kind %s", (positionPrecision, expectedKind) => {
    const academy = buildAcademy({ lat: 37.5, lng: 127, positionPrecision });

    expect(createAcademyLocation(academy).marker.kind).toBe(expectedKind);
  });

  it("returns null without a position", () => {
    expect(createAcademyLocation(buildAcademy({ lat: null, lng: null }))).toBeNull();
  });
});
