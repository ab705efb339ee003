import { DirectoryDriver } from "./support/DirectoryDriver";
import { expect, test } from "./support/fixtures";
import { getSampleAcademy } from "./support/sampleAcademies";

test("submitted words become the filter chips", async ({ app, page, t }) => {
  await app.launch();

  await new DirectoryDriver(page, t).searchByName("대치동 중등 수학");

  for (const name of ["Area: Seoul 강남구 대치동", "Math", t("domain.gradeBand.middle")]) {
    await expect(page.getByRole("button", { name, exact: true })).toBeVisible();
  }
});

test("a favorite keeps the price that it was saved at", async ({ app, page, server, t }) => {
  const { id: academyId, courses } = await getSampleAcademy(server, "한걸음수학학원");
  const course = courses.find(({ gradeBands }) => gradeBands.includes("elementary"));
  await app.launch({ user: await server.createUser("parent") });
  await app.openScreen("AcademyDetail", { academyId, priceSelection: { grade: "elementary" } });

  await app.pressButton(t("favorites.add"));
  await app.restart();
  await app.openScreen("Favorites");

  await expect(page.getByRole("article")).toContainText(
    course.monthlyTotalKRW.toLocaleString("en-US"),
  );
});
