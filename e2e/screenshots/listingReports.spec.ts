import { expect, test } from "../support/fixtures";

test("listing report", async ({ app, page, server, t, captureScreen }) => {
  const { director, academy } = await server.createAcademyOwner("새솔수학학원");
  await app.launch({ user: await server.createUser("parent") });
  await app.openScreen("AcademyDetail", { academyId: academy.id });
  await page.getByRole("button", { name: t("listingReports.prompt") }).scrollIntoViewIfNeeded();
  await captureScreen("listing-report-link");

  await app.pressButton(t("listingReports.prompt"));
  await app.pressButton(t("listingReports.submit"));
  await expect(page.getByText(t("listingReports.topicRequired"))).toBeVisible();
  await captureScreen("listing-report-invalid");

  await page.getByRole("radio", { name: t("listingReports.topics.fee") }).click();
  await page.getByRole("dialog").getByRole("textbox").fill("3월부터 중등 수학이 월 32만 원이에요.");
  await captureScreen("listing-report-filled");
  await app.simulateDevice({ isOffline: true });
  await captureScreen("listing-report-offline");
  await app.simulateDevice({ isOffline: false });
  await app.pressButton(t("listingReports.submit"));
  await expect(page.getByText(t("listingReports.sent"))).toBeVisible();

  await app.launch({ user: director });
  await app.openScreen("Listing");
  await page.getByText(t("listingReports.owner.title")).waitFor();
  await page.getByText(t("listing.refreshNote")).scrollIntoViewIfNeeded();
  await captureScreen("listing-report-owner");
  await app.pressButton(t("listingReports.owner.corrected"));
  await captureScreen("listing-report-confirm", { isLoading: true });
  await app.pressButton(t("listingReports.owner.confirm"));
  await expect(page.getByText(t("listingReports.owner.title"))).toBeHidden();
});
