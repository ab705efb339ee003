import { DirectoryDriver } from "../support/DirectoryDriver";
import { test as baseTest, expect } from "../support/fixtures";
import { MapDriver } from "../support/MapDriver";
import { createExtremeValues, getSampleAcademy, overrideAcademy } from "../support/sampleAcademies";

const test = baseTest.extend({
  map: ({ page }, provide) => provide(new MapDriver(page)),
  captureMap: ({ map, captureScreen }, provide) =>
    provide(async (name, options) => {
      await map.waitForTiles();
      await captureScreen(name, options);
    }),
});

test("search map", async ({ app, page, map, t, captureMap }) => {
  const directory = new DirectoryDriver(page, t);
  await app.launch();
  await app.pressButton(t("map.search.showMap"));
  await captureMap("map-country");

  await directory.selectGangnam();
  await captureMap("map-district");

  await app.pressButton(t("map.myLocation"));
  await expect(map.getMarkers("device")).toBeVisible();
  await captureMap("map-my-location");

  await app.pressButton(t("map.zoomOut"));
  await captureMap("map-neighborhood");

  await app.pressButton(t("map.search.showList"));
  await app.pressButton(t("map.search.showMap"));
  await captureMap("map-restored");

  await app.pressButton(t("map.zoomIn"));
  await app.pressButton(t("map.zoomIn"));
  await map.dragRight(40);
  await captureMap("map-search-this-area");

  await map.pressFirstMarker("building");
  await expect(directory.cards.first()).toBeVisible();
  await captureMap("map-building");

  await page.keyboard.press("Escape");
  await expect(directory.sheet).toHaveCount(0);
  await map.pressFirstMarker("academy");
  await directory.cards.getByRole("checkbox").click();
  await captureMap("map-card");
});

test("search map without markers", async ({ app, page, t, captureMap }) => {
  await app.launch();
  await new DirectoryDriver(page, t).searchByName("없는이름");
  await app.pressButton(t("map.search.showMap"));
  await expect(page.getByText(t("map.search.empty"))).toBeVisible();
  await captureMap("map-empty");

  await app.interruptOperation("listMarkers", "fail");
  await app.pressButton(t("map.zoomIn"));
  await expect(page.getByText(t("map.search.markersFailed"))).toBeVisible();
  await captureMap("map-error");

  await app.simulateDevice({ isOffline: true });
  await captureMap("map-offline");
});

test("search map loading, denied and failed", async ({
  app,
  map,
  t,
  captureMap,
  captureScreen,
}) => {
  await app.interruptOperation("listMarkers", "hang");
  await app.launch({ simulation: { locationAccess: "permissionDenied" } });
  await app.pressButton(t("map.search.showMap"));
  await captureMap("map-loading", { isLoading: true });

  await app.pressButton(t("map.myLocation"));
  await captureMap("map-location-denied", { isLoading: true });

  await map.frameElement.dispatchEvent("error", { bubbles: false });
  await captureScreen("map-failed");
});

for (const locationAccess of ["granted", "permissionDenied"]) {
  test(`sort by distance: ${locationAccess}`, async ({ app, page, t, captureScreen }) => {
    await app.launch({ simulation: { locationAccess } });
    await new DirectoryDriver(page, t).selectGangnam();
    await app.pressButton(t("search.sortLabel", { sort: t("search.sort.relevance") }));
    await page.getByRole("radio", { name: t("search.sort.distance") }).click();
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await captureScreen(`map-distance-sort-${locationAccess}`);
  });
}

const CHANGES_BY_STATE = {
  building: () => ({}),
  "long-name": createExtremeValues,
  "dong-only": () => ({ positionPrecision: "dong" }),
};

for (const [state, createChanges] of Object.entries(CHANGES_BY_STATE)) {
  test(`academy map: ${state}`, async ({ app, page, server, t, captureMap }) => {
    const academy = await getSampleAcademy(server, "한걸음수학학원");
    await overrideAcademy(page, academy, createChanges(academy));
    await app.launch();
    await app.openScreen("AcademyDetail", { academyId: academy.id });
    await page.getByRole("radio", { name: t("academyDetail.sections.location") }).click();
    await captureMap(`map-detail-${state}`);

    await app.pressButton(t("map.academy.enlarge"));
    await expect(page.getByRole("button", { name: t("map.academy.recenter") })).toBeVisible();
    await captureMap(`map-academy-${state}`);
  });
}
