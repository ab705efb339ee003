import { FamilyDriver } from "./support/FamilyDriver";
import { expect, test } from "./support/fixtures";

test(
  "a fee that rises from 250,000 to 300,000 shows +50,000 (+20%)",
  { tag: "@acceptance-05" },
  async ({ app, page, server, t }) => {
    const family = new FamilyDriver(app, t);
    await family.openDashboard(await server.createUser("parent"));
    await family.addChild("Jiwoo");
    await family.openEnrollmentForm("Jiwoo");
    await family.fillEnrollment("Bareun Math", "250,000");
    await family.pressRow("First month");
    await app.pressButton(t("forms.previousYear"));
    await family.selectOption("Dec");
    await family.pressSave();

    await family.pressRow("Bareun Math");
    await app.pressButton("Change fees");
    await family.fillField("Amount", "300,000");
    const feeChangeResponse = page.waitForResponse(/fee-changes/);
    await family.pressSave();
    await feeChangeResponse;
    await app.restart();
    await app.openTab("Home");

    await expect(page.getByText("+₩50,000 (+20%)")).toBeVisible();
    await expect(page.getByText("pending", { exact: true })).toHaveCount(0);
  },
);

test("an offline child and its enrollment survive a restart and reach the server", async ({
  app,
  page,
  server,
  t,
}) => {
  const parent = await server.createUser("parent");
  const family = new FamilyDriver(app, t);
  await family.openDashboard(parent);
  await app.simulateDevice({ isOffline: true });
  await family.addChild("Jiwoo");
  await family.openEnrollmentForm("Jiwoo");
  await family.fillEnrollment("Bareun Math", "30만");
  await family.pressSave();

  await app.restart();
  await app.openTab("Home");
  const childRow = page.getByRole("button", { name: /^Jiwoo.*₩300,000/ });
  await expect(childRow).toContainText("pending");
  await app.simulateDevice({ isOffline: false });
  await expect(childRow).not.toContainText("pending");

  const { children } = await server.callApi(parent, "getHousehold", {});
  expect(children).toMatchObject([{ name: "Jiwoo", enrollments: [{ label: "Bareun Math" }] }]);
});

test("an edit whose response is lost applies once", async ({ app, page, server, t }) => {
  const parent = await server.createUser("parent");
  const family = new FamilyDriver(app, t);
  await family.openDashboard(parent);
  await page.route(
    "**/children",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const retryResponse = page.waitForResponse("**/children");

  await family.addChild("Jiwoo");

  expect((await retryResponse).status()).toBe(204);
  expect((await server.callApi(parent, "getHousehold", {})).children).toHaveLength(1);
});

test("a course from the directory fills in an enrollment", async ({ app, page, server, t }) => {
  const { parent, child } = await server.createFamily();
  const family = new FamilyDriver(app, t);
  await family.openDashboard(parent);
  await family.openEnrollmentForm(child.name);

  await family.selectAcademy("한걸음수학학원");
  await family.getCourseOption("중등 수학 정규반").click();
  await family.pressSave();

  await expect(page.getByRole("button", { name: /^한걸음수학학원 Math.*₩320,000/ })).toBeVisible();
});
