import { expect, test } from "./support/fixtures";

test("adds a phone inquiry's student to the roster with its contact", async ({
  app,
  page,
  server,
  t,
}) => {
  const { director, academy } = await server.createAcademyOwner("전화문의학원");
  await app.launch({ user: director });
  await app.openScreen("InquiryBoard");
  await app.pressButton("Add a phone inquiry");
  await page.getByLabel("Caller").fill("Mina");
  await page.getByLabel("Phone number").fill("01000000351");
  await app.pressButton("Save");
  await app.pressButton("Move Mina to Contacted");
  await page.getByRole("radio", { name: "Contacted 1" }).click();
  await app.pressButton("Move Mina to Enrolled");
  await page.getByRole("radio", { name: "Enrolled 1" }).click();

  await app.pressButton("Add student");
  await page.getByLabel(t("roster.form.name"), { exact: true }).fill("강하린");
  await app.pressButton("Save");

  await expect
    .poll(() => server.callApi(director, "getRoster", { path: { academyId: academy.id } }))
    .toMatchObject({ entries: [{ name: "강하린", contacts: [{ phone: "01000000351" }] }] });
});
