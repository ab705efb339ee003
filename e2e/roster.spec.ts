import { addStudent } from "./support/billing";
import { expect, test } from "./support/fixtures";
import { listPushes } from "./support/pushes";
import { createRosterFamily } from "./support/roster";

test("a contact that is added offline reaches the server after reconnecting", async ({
  app,
  page,
  server,
}) => {
  const { director, academy, rosterEntry } = await createRosterFamily(server, "연락처수학학원");
  await app.launch({ user: director });
  await app.openScreen("RosterEntry", { rosterEntryId: rosterEntry.id });
  await app.pressButton("Edit student");
  await app.simulateDevice({ isOffline: true });

  await page.getByText("Add a contact").last().click();
  await page.getByLabel("Contact 1", { exact: true }).fill("01000001001");
  await app.pressButton("Save");
  await expect(page.getByText("Pending")).toBeVisible();
  await app.simulateDevice({ isOffline: false });

  await expect
    .poll(() => server.callApi(director, "getRoster", { path: { academyId: academy.id } }))
    .toMatchObject({ entries: [{ contacts: [{ relation: "mother", phone: "01000001001" }] }] });
});

test("a pause is stored with its date", async ({ app, server }) => {
  const { director, academy, rosterEntry } = await createRosterFamily(server, "휴원수학학원");
  await app.launch({ user: director });
  await app.openScreen("RosterEntry", { rosterEntryId: rosterEntry.id });

  await app.pressButton("Change status");
  await app.pressButton("Pause");

  await expect
    .poll(() => server.callApi(director, "getRoster", { path: { academyId: academy.id } }))
    .toMatchObject({
      entries: [{ statusChanges: [{ status: "paused", fromDate: expect.any(String) }] }],
    });
});

test("a director adds a student and issues their invite code", async ({ app, page, server }) => {
  const { director, academy } = await server.createAcademyOwner("초대수학학원");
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
  const parent = await server.createUser("parent");
  const invite = await server.callApi(parent, "previewRosterInvite", { body: { code } });
  expect(invite).toMatchObject({
    academyId: academy.id,
    studentName: "김민준",
    amountKRW: 280_000,
  });
});

test("a parent who links a child by code can add the offered enrollment", async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAcademyOwner("연결수학학원");
  const { director, academy, rosterEntry } = await addStudent(server, owner, {
    amountKRW: 280_000,
  });
  const { code } = await server.callApi(director, "issueRosterInvite", {
    path: { academyId: academy.id, rosterEntryId: rosterEntry.id },
  });
  const { parent } = await server.createFamily();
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
