import { DirectoryDriver } from "./support/DirectoryDriver";
import { expect, test } from "./support/fixtures";
import { MapDriver } from "./support/MapDriver";

const HAEUNDAE_POSITION = { lat: 35.1631, lng: 129.1636, accuracyM: 10, isMocked: false };

test("a pin's card adds its academy to the comparison", async ({ app, page, t }) => {
  const directory = new DirectoryDriver(page, t);
  await app.launch();
  await directory.searchByName("한걸음수학학원");
  await app.pressButton("Show map");
  await app.pressButton("My location");

  await new MapDriver(page).frame.getByRole("button", { name: "한걸음수학학원, ₩320,000" }).click();
  await directory.getCompareToggle("한걸음수학학원").click();

  await expect(page.getByText("1 selected")).toBeVisible();
});

test("My location lists the academies around the phone", async ({ app, page }) => {
  await app.launch({ simulation: { position: HAEUNDAE_POSITION } });
  await app.pressButton("Show map");

  await app.pressButton("My location");
  await expect(page.getByRole("button", { name: "Area: Near me" })).toBeVisible();
  await app.pressButton("Show list");

  await expect(page.getByRole("article").first()).toContainText(/\dk?m · /);
});

test("a province's cluster opens into its districts", async ({ app, page }) => {
  const { frame } = new MapDriver(page);
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await app.launch();
  await app.pressButton("Show map");

  await frame.getByRole("button", { name: "Jeju" }).click();

  await expect(frame.getByRole("button", { name: "제주시" })).toBeVisible();
});

test("the map page draws without a network request", async ({ app, page }) => {
  const frameRequestUrls = [];
  page.on("request", (request) => {
    if (request.frame() !== page.mainFrame()) frameRequestUrls.push(request.url());
  });
  await app.launch();

  await app.pressButton("Show map");
  await new MapDriver(page).waitForTiles();

  expect(frameRequestUrls).toEqual([]);
});
