import { requestConsentCode, restartOutdatedApp, submitConsentCode } from "./support/consent";
import { expect, test } from "./support/fixtures";

test("a guardian receives a pairing code after confirming by mail", async ({
  app,
  page,
  server,
  t,
}) => {
  const { parent, child } = await server.createFamily();
  const path = { childId: child.id };
  await server.callApi(parent, "unpairStudent", { path });
  await app.launch({ user: parent });
  await app.openScreen("ChildDetail", path);
  await page.getByRole("button", { name: "Pair a phone" }).click();

  const code = await requestConsentCode({ app, server, t }, parent);
  await submitConsentCode({ app, server, t }, code);

  await expect(page.getByText(/^\w{5}-\w{5}$/)).toBeVisible();
});

test("a guardian opens a child's alarm before accepting changed terms", async ({
  app,
  page,
  server,
}) => {
  const { parent, student, child } = await server.createFamily();
  await app.launch({ user: parent });
  await server.postDevRoute("/earlier-consents", { userId: parent.id });
  await server.callApi(student, "sendAlarmAlert", { body: { hasLocationAccess: false } });
  await page.reload();
  await expect(page.getByText("Our terms have changed")).toBeVisible();

  await page.getByRole("button", { name: child.name }).click();

  await expect(page.getByRole("button", { name: "112" })).toBeVisible();
});

test("an outdated app sends an alarm with its App-Version", async ({ app, page, server }) => {
  await app.launch({ user: (await server.createFamily()).student });
  await restartOutdatedApp(page);
  await expect(page.getByText("Time to update")).toBeVisible();
  const alertRequest = page.waitForRequest("**/me/alarm-alerts");

  await app.pressButton("Alarm");

  expect((await alertRequest).headers()["app-version"]).toMatch(/^\d+\.\d+\.\d+$/);
});
