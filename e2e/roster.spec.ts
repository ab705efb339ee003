import { expect, test } from "./support/fixtures";
import { listPushes } from "./support/pushes";
import { createRosterFamily } from "./support/roster";

test("a list that is pasted offline reaches the server after reconnecting", async ({
  app,
  page,
  server,
}) => {
  const { director, academy } = await server.createAcademyOwner("붙여넣기수학학원");
  await app.launch({ user: director });
  await app.openTab("Home");
  await app.pressButton("Students");
  await app.pressButton("Paste many students at once");
  await app.simulateDevice({ isOffline: true });

  await page
    .getByLabel("Student list")
    .fill("원생 명단\n이름\t학년\t납부일\t학원비\n\n김지우\t초등 3학년\t말일\t30만");
  await app.pressButton("Add 1 student");
  await expect(page.getByText("Pending")).toBeVisible();
  await app.simulateDevice({ isOffline: false });

  await expect(page.getByText("Pending")).toBeHidden();
  const roster = await server.callApi(director, "getRoster", { path: { academyId: academy.id } });
  expect(roster.entries).toMatchObject([
    { name: "김지우", grade: "elementary3", paymentDay: 31, amountKRW: 300_000 },
  ]);
});

test("a class that is created from a pasted list gets its students", async ({
  app,
  page,
  server,
}) => {
  const { director, academy } = await server.createAcademyOwner("첫명단수학학원");
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.launch({ user: director });
  await app.openScreen("RosterPaste");
  await page.evaluate(() => navigator.clipboard.writeText("이름\t반\n김지우\t영재반"));
  await app.pressButton("Paste from clipboard");

  await app.pressButton("Create 영재반");
  await page.getByRole("checkbox", { name: "Mon" }).click();
  await app.pressButton("Save");
  await app.pressButton("Add 1 student");

  await expect
    .poll(() => server.callApi(director, "getRoster", { path: { academyId: academy.id } }))
    .toMatchObject({
      classes: [{ name: "영재반" }],
      entries: [{ classIds: [expect.any(String)] }],
    });
});

test("a parent links a child by code and adds the offered enrollment", async ({
  app,
  page,
  server,
}) => {
  const { director, academy } = await server.createAcademyOwner("초대수학학원");
  const { parent } = await server.createFamily();
  await app.launch({ user: director });
  await app.openTab("Home");
  await app.pressButton("Students");
  await app.pressButton("Add student");
  await page.getByLabel("Name", { exact: true }).fill("김민준");
  await page.getByLabel("Monthly fee").fill("280000");
  await app.pressButton("Save");
  await page.getByRole("button", { name: "김민준" }).click();
  await page.getByRole("button", { name: "Invite a parent" }).click();
  const code = await page.getByText(/^\w{5}-\w{5}$/).innerText();

  await app.launch({ user: parent });
  await app.openTab("Home");
  await app.pressButton("Enter an academy code");
  await page.getByLabel("Invite code", { exact: true }).fill(code);
  await app.pressButton("Next");
  await expect(page.getByText(academy.name)).toBeVisible();
  await app.pressButton("Link");
  await app.pressButton("Add to spending");
  await app.pressButton("Save");

  await expect
    .poll(async () => (await server.callApi(parent, "getHousehold", {})).children[0]?.enrollments)
    .toMatchObject([{ academyId: academy.id, items: [{ amountKRW: 280_000 }] }]);
});

test("a director's reminder reaches the parent once a day", async ({ app, page, server }) => {
  const { director, parent } = await createRosterFamily(server, "납부수학학원");
  await app.launch({ user: director });
  await app.openTab("Home");
  await app.pressButton("Students");
  await app.pressButton("Select all");
  await app.pressButton("Remind 1");
  await app.pressButton("Send 1 reminder");
  await app.pressButton("OK");

  await app.pressButton("Select all");
  await app.pressButton("Remind 1");

  await expect(page.getByText("Already reminded today")).toBeVisible();
  await expect
    .poll(() => listPushes(server, parent))
    .toMatchObject([{ title: "납부수학학원 납부 안내" }]);
});
