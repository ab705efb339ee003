import { test } from "../support/fixtures";

test("a director's screens on a tablet", async ({ app, page, server, t, captureScreen }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openTab("Search");
  await captureScreen("tablet-search");

  await app.openTab("Home");
  await captureScreen("tablet-home");

  await app.openScreen("InquiryBoard");
  await captureScreen("tablet-inquiries");

  await app.openScreen("ReportList");
  await captureScreen("tablet-reports");

  await app.pressButton(t("reports.generate"));
  await captureScreen("tablet-sheet");
});
