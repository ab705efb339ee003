import { expect, test } from "../support/fixtures";
import { createExtremeValues, getSampleAcademy, overrideAcademy } from "../support/sampleAcademies";

test("academy detail", async ({ app, page, server, t, captureScreen }) => {
  const academy = await getSampleAcademy(server, "한걸음수학학원");
  await app.launch();
  await app.openScreen("AcademyDetail", { academyId: academy.id });
  await expect(page.getByRole("heading", { name: academy.name })).toBeVisible();
  await captureScreen("detail-loaded");

  await app.pressButton(t("academyDetail.otherCourses", { count: academy.courses.length - 1 }));
  await captureScreen("detail-courses");
  await page.getByRole("dialog").getByRole("radio").last().click();
  await app.simulateDevice({ isOffline: true });
  await captureScreen("detail-offline");
  await app.simulateDevice({ isOffline: false });

  for (const section of ["instructors", "location"]) {
    await page.getByRole("radio", { name: t(`academyDetail.sections.${section}`) }).click();
    await expect(page.getByRole("heading", { name: academy.name })).toHaveCount(2);
    await captureScreen(`detail-${section}`);
  }
});

const CHANGES_BY_STATE = {
  "long-name": createExtremeValues,
  undisclosed: () => ({ price: null, courses: [], phone: null }),
  closed: () => ({ status: "closed" }),
};

for (const [state, createChanges] of Object.entries(CHANGES_BY_STATE)) {
  test(`academy detail: ${state}`, async ({ app, page, server, t, captureScreen }) => {
    const academy = await getSampleAcademy(server, "생각나무수학교습소");
    await overrideAcademy(page, academy, createChanges(academy));
    await app.launch();
    await app.openScreen("AcademyDetail", { academyId: academy.id });
    await expect(page.getByRole("button", { name: t("academyDetail.share") })).toBeVisible();
    await captureScreen(`detail-${state}`);
  });
}

test("academy detail loading and failed", async ({ app, server, captureLoadingAndError }) => {
  const { id: academyId } = await getSampleAcademy(server, "한걸음수학학원");
  await captureLoadingAndError("detail", "getAcademy", async () => {
    await app.launch();
    await app.openScreen("AcademyDetail", { academyId });
  });
});
