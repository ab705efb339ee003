import { PMTiles } from "pmtiles";
import { pointToTile } from "@mapbox/tilebelt";
import { expect, it } from "vitest";
import { FEATURED_ACADEMIES } from "../sampleData/directoryFeatured.ts";
import { generateSampleAcademies } from "../sampleData/directoryGenerator.ts";
import { listBlocks } from "./blocks.ts";
import { createBuildingFinder } from "./buildings.ts";
import { createSampleMapArchive } from "./createSampleMapArchive.ts";
import { TOWNS } from "./towns.ts";

it("generates shops, apartments, a school, a park and a stream in every town", () => {
  for (const town of TOWNS) {
    expect(listBlocks(town).map((block) => block.landUse)).toEqual(
      expect.arrayContaining(["shops", "apartments", "school", "park", "stream"]),
    );
  }
});

it.each(FEATURED_ACADEMIES)("has the address of $name at its position", (academy) => {
  const building = createBuildingFinder(academy)(academy);

  expect(academy.address.split(",")[0]).toBe(building.address);
});

it("maps each sample address to one position", () => {
  const academies = generateSampleAcademies().filter((academy) => academy.lat);

  const addresses = new Set(academies.map(({ address }) => address));
  const locatedAddresses = new Set(
    academies.map(({ address, lat, lng }) => [address, lat, lng].join()),
  );

  expect(locatedAddresses.size).toBe(addresses.size);
});

it("writes an archive whose tile at the sample academy names its road", async () => {
  const bytes = await createSampleMapArchive();
  const archive = new PMTiles({
    getKey: () => "sample",
    getBytes: async (offset, length) => ({
      data: new Uint8Array(bytes.subarray(offset, offset + length)).buffer,
    }),
  });
  const [x, y, zoom] = pointToTile(FEATURED_ACADEMIES[0].lng, FEATURED_ACADEMIES[0].lat, 13);

  const tile = await archive.getZxy(zoom, x, y);

  expect(Buffer.from(tile.data).includes("배움로")).toBe(true);
}, 60_000);
